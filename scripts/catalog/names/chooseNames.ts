import type { Catalog } from '../../../src/utils/catalog/types';
import { type AnalyzedFormula, isOrganic } from '../formulas/analyzeFormula';
import type { SourceRecord } from '../sources/types';
import { cleanCrcName, getCrcName } from './cleanCrcName';
import type { NameVocabulary } from './createNameVocabulary';
import { getPrefixName, listVerifiedSaltNames } from './getInorganicNames';
import { listStructureNames, type StructureNames } from './listStructureNames';

/** Chemical Abstracts index style, which few chemists write or say. */
const INDEX_STYLE_PATTERN =
  /, |benzenamine|benzene(meth|eth|prop|acet|but)|enecarboxaldehyde|benzenedicarboxyl|naphthalen(ol|amine|ecarbox)|pyridin(amine|ecarboxylic)|quinolinol|benzenediamine|aniline-\d|anthracenedione|\dH(\)-|-\d-)|pyridinecarboxamide|oxiranemeth|oxetanone|oxepanone/i;
const LONG_NAME_LENGTH = 28;
const NO_STRUCTURE_NAMES: StructureNames = { genericName: null, commonNames: [], iupacName: null };

/** A single word without a chemical ending, unlike the generic name: "Valium" for diazepam. */
function isBrandName(crcName: string, { genericName }: StructureNames): boolean {
  const isCoinedWord =
    /^[A-Z][a-z]+$/.test(crcName) &&
    !/([aeioy]ne|ol|[io]le|al|in|ide|ose|ate|urea|yl|an)$/.test(crcName);
  return isCoinedWord && genericName !== null && genericName.slice(0, 3) !== crcName.slice(0, 3);
}

/** The handbook's name stands unless a generic name or a plainer one is in wider use. */
function choosePrimaryName(crcName: string | null, structureNames: StructureNames): string | null {
  const { genericName, commonNames, iupacName } = structureNames;
  const commonName = commonNames.find(name => !/acid .*ester$/.test(name));
  if (crcName === null) {
    return genericName ?? commonName ?? iupacName ?? commonNames[0] ?? null;
  }
  if (
    genericName !== null &&
    (crcName.length > LONG_NAME_LENGTH || isBrandName(crcName, structureNames))
  ) {
    return genericName;
  }
  const isPlainer =
    commonName !== undefined &&
    (crcName.includes(', ') ||
      (INDEX_STYLE_PATTERN.test(crcName) && commonName.length <= crcName.length + 2) ||
      (crcName.length > LONG_NAME_LENGTH && commonName.length < crcName.length / 2));
  if (isPlainer) {
    return commonName;
  }
  return crcName.includes(', ') ? (iupacName ?? crcName) : crcName;
}

/** Every usable name of a record, the one to display first. */
export function chooseNames(
  record: SourceRecord,
  formula: AnalyzedFormula,
  vocabulary: NameVocabulary,
  catalog: Catalog,
): string[] {
  const { teaching, element, identity } = record;
  const teachingNames = teaching ? [teaching.name, ...teaching.synonyms] : [];
  if (element) {
    return teaching ? teachingNames : [element.name];
  }
  const listedName = getCrcName(record);
  const crcName = listedName === undefined ? null : cleanCrcName(listedName);
  const saltNames = listVerifiedSaltNames(identity?.names ?? [], formula, catalog);
  let names: (string | null)[];
  if (record.crcInorganic || (saltNames.length > 0 && !record.crcOrganic)) {
    names = [crcName && getPrefixName(crcName, formula, catalog.elements), crcName, ...saltNames];
  } else {
    const structureNames = identity
      ? listStructureNames(identity, formula, vocabulary)
      : NO_STRUCTURE_NAMES;
    const { genericName, commonNames, iupacName } = structureNames;
    names = [
      choosePrimaryName(crcName, structureNames),
      genericName,
      crcName && !isBrandName(crcName, structureNames) ? crcName : null,
      commonNames[0],
      isOrganic(formula) ? iupacName : null,
      ...commonNames,
    ];
  }
  return [...teachingNames, ...names.filter((name): name is string => Boolean(name))];
}
