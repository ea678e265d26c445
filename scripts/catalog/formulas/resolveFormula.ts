import type { Catalog } from '../../../src/utils/catalog/types';
import { getAtomsPerMolecule } from '../elements/getBulkProperties';
import { cleanCrcName, getCrcName } from '../names/cleanCrcName';
import type { SourceRecord } from '../sources/types';
import { IDEAL_GAS_MOLAR_VOLUME_L_PER_MOL, MAX_GAS_DENSITY_G_PER_CM3 } from '../units';
import { type AnalyzedFormula, analyzeFormula } from './analyzeFormula';
import { deriveFormulasFromName } from './deriveFormulasFromName';
import { findStructureFault } from './findStructureFault';
import { getStructureFormula } from './getStructureFormula';
import { formatCount } from './numerals';

export type FormulaResolution = { formula: AnalyzedFormula } | { dropReason: string };

/** The handbook's molar mass, which its molar volumes and gas densities were computed from. */
function getHandbookMolarMass({ crcInorganic, molarVolume }: SourceRecord): number | null {
  const density = crcInorganic?.densityGPerCm3;
  if (!density) {
    return null;
  }
  if (density < MAX_GAS_DENSITY_G_PER_CM3) {
    return density * IDEAL_GAS_MOLAR_VOLUME_L_PER_MOL * 1000;
  }
  return molarVolume ? molarVolume.cm3PerMol * density : null;
}

/** Wide enough for older atomic weights, and narrow enough to notice one hydrogen atom. */
function isSameMolarMass(left: number, right: number): boolean {
  return Math.abs(left - right) <= 0.05 + 0.0003 * right;
}

function toResolution(
  formula: AnalyzedFormula | null | undefined,
  dropReason: string,
): FormulaResolution {
  return formula ? { formula } : { dropReason };
}

/** Finds the conventional formula on which the name, the structure and the molar mass agree. */
export function resolveFormula(record: SourceRecord, catalog: Catalog): FormulaResolution {
  const { teaching, element, identity } = record;
  const statedFormula =
    teaching?.formula ??
    (element && element.symbol + formatCount(getAtomsPerMolecule(element.symbol)));
  if (statedFormula !== undefined) {
    return toResolution(analyzeFormula(statedFormula, catalog), 'the formula does not parse');
  }

  const name = cleanCrcName(getCrcName(record) ?? identity?.names[0] ?? '');
  const derived = deriveFormulasFromName(name, catalog.elements);
  const candidates = derived.candidates.flatMap(text => analyzeFormula(text, catalog) ?? []);
  const structure = identity ? getStructureFormula(identity, name, catalog) : null;
  const confirmed = candidates.find(({ hillFormula }) => hillFormula === structure?.hillFormula);

  const handbookMolarMass = getHandbookMolarMass(record);
  if (handbookMolarMass !== null) {
    return toResolution(
      [confirmed, ...candidates, structure].find(
        formula => formula && isSameMolarMass(formula.molarMass, handbookMolarMass),
      ),
      "no formula has the handbook's molar mass",
    );
  }
  if (derived.definite !== null) {
    return toResolution(analyzeFormula(derived.definite, catalog), 'the formula does not parse');
  }
  if (candidates.length > 0) {
    return toResolution(confirmed, 'the name is ambiguous and no structure fits it');
  }
  if (identity === undefined || structure === null) {
    return { dropReason: 'no structure, and the name gives no formula' };
  }
  const fault = findStructureFault(identity, structure, name, catalog.elements);
  return fault === null ? { formula: structure } : { dropReason: fault };
}
