import type { Catalog, Element, Substance } from '../../src/utils/catalog/types';
import { addElementMolecules } from './addElementMolecules';
import { resolveFormula } from './formulas/resolveFormula';
import { groupBy } from './groupBy';
import { createElementCatalog } from './index/buildSubstanceIndex';
import { isWorthListing } from './isWorthListing';
import { joinSourceTables } from './joinSourceTables';
import { assignNames } from './names/assignNames';
import { chooseNames } from './names/chooseNames';
import { getCrcName } from './names/cleanCrcName';
import { createNameVocabulary, type NameVocabulary } from './names/createNameVocabulary';
import { PROPERTY_CORRECTIONS } from './overrides/propertyCorrections';
import { getPhysicalProperties } from './properties/getPhysicalProperties';
import { getThermochemistry } from './properties/getThermochemistry';
import { sortByCommonness } from './ranking/sortByCommonness';
import { removeDuplicateFormulas } from './removeDuplicateFormulas';
import type { SourceRecord, SourceTables } from './sources/types';
import type { Draft, DroppedRecord } from './types';
import { roundToDecimals } from './units';

function createDraft(
  record: SourceRecord,
  vocabulary: NameVocabulary,
  catalog: Catalog,
): { draft: Draft } | { dropReason: string } {
  const resolution = resolveFormula(record, catalog);
  if ('dropReason' in resolution) {
    return resolution;
  }
  const { formula } = resolution;
  const names = chooseNames(record, formula, vocabulary, catalog);
  if (names.length === 0) {
    return { dropReason: 'no usable name' };
  }
  const correction = PROPERTY_CORRECTIONS.get(names[0]) ?? {};
  const properties = getPhysicalProperties(record, formula, correction, catalog.elements);
  const thermochemistry = getThermochemistry(
    record,
    formula.formula,
    properties.stateAt25C,
    correction.wrongThermochemistryPhase,
  );
  const draft = { record, formula, names, properties, thermochemistry };
  return isWorthListing(draft, catalog.elements) ? { draft } : { dropReason: 'no usable value' };
}

function getElementSymbol({ formula }: Draft): string | null {
  const symbols = new Set(
    Object.keys(formula.atomCounts).map(symbol => symbol.replace(/^[DT]$/, 'H')),
  );
  return symbols.size === 1 ? [...symbols][0] : null;
}

function toSubstance(draft: Draft, commonnessRank: number, hasIsomers: boolean): Substance {
  const { record, formula, names, properties, thermochemistry } = draft;
  const hasThermochemistry = record.thermodynamics && Object.keys(thermochemistry).length > 0;
  return {
    id: record.casNumber,
    name: names[0],
    synonyms: names.slice(1),
    formula: formula.formula,
    molarMass: roundToDecimals(formula.molarMass, 6),
    elementSymbol: getElementSymbol(draft),
    casNumber: record.casNumber,
    commonnessRank,
    isDefaultIsomer: !hasIsomers || (record.teaching?.isUsualIsomer ?? false),
    ...properties,
    thermochemistry,
    sources: {
      ...properties.sources,
      ...(hasThermochemistry && { thermochemistry: 'crc-thermodynamics' }),
    },
  };
}

export function buildSubstances(
  tables: SourceTables,
  elements: Element[],
): { substances: Substance[]; droppedRecords: DroppedRecord[] } {
  const catalog = createElementCatalog(elements);
  const records = addElementMolecules(joinSourceTables(tables, elements));
  const vocabulary = createNameVocabulary(records);
  const droppedRecords: DroppedRecord[] = [];
  const reportDrop = (record: SourceRecord, reason: string): void => {
    const name = getCrcName(record) ?? record.identity?.names[0] ?? '';
    droppedRecords.push({ casNumber: record.casNumber, name, reason });
  };

  const drafts = records.flatMap(record => {
    const result = createDraft(record, vocabulary, catalog);
    if ('dropReason' in result) {
      reportDrop(record, result.dropReason);
      return [];
    }
    return [result.draft];
  });
  const namedDrafts = assignNames(
    removeDuplicateFormulas(sortByCommonness(drafts), reportDrop),
    reportDrop,
  );
  const isomers = groupBy(namedDrafts, draft => draft.formula.hillFormula);
  const substances = namedDrafts.map((draft, rank) =>
    toSubstance(draft, rank, isomers.get(draft.formula.hillFormula)?.length !== 1),
  );
  return { substances, droppedRecords };
}
