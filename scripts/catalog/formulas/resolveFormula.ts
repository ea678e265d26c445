import type { Catalog } from '../../../src/utils/catalog/types';
import { getAtomsPerMolecule } from '../elements/getBulkProperties';
import { cleanCrcName, getCrcName } from '../names/cleanCrcName';
import { restoreCase } from '../names/restoreCase';
import { MISFILED_STRUCTURES } from '../overrides/misfiledStructures';
import type { SourceRecord } from '../sources/types';
import { IDEAL_GAS_MOLAR_VOLUME_L_PER_MOL, MAX_GAS_DENSITY_G_PER_CM3 } from '../units';
import { type AnalyzedFormula, analyzeFormula } from './analyzeFormula';
import { deriveFormulasFromName } from './deriveFormulasFromName';
import { findStructureFault } from './findStructureFault';
import { getStructureFormula } from './getStructureFormula';
import { formatCount } from './numerals';

type FormulaResolution = { formula: AnalyzedFormula } | { dropReason: string };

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

  if (MISFILED_STRUCTURES.has(record.casNumber)) {
    return { dropReason: 'the structure is another compound' };
  }

  const name = cleanCrcName(getCrcName(record) ?? restoreCase(identity?.names[0] ?? ''));
  const derived = deriveFormulasFromName(name, catalog.elements);
  const candidates = derived.candidates.flatMap(text => analyzeFormula(text, catalog) ?? []);
  const structure = identity ? getStructureFormula(identity, name, catalog) : null;
  const confirmed = candidates.find(({ hillFormula }) => hillFormula === structure?.hillFormula);

  const definite = derived.definite === null ? null : analyzeFormula(derived.definite, catalog);
  const fault =
    identity && structure && findStructureFault(identity, structure, name, catalog.elements);

  const handbookMolarMass = getHandbookMolarMass(record);
  if (handbookMolarMass !== null) {
    const match = [confirmed, ...candidates, structure].find(
      formula => formula && isSameMolarMass(formula.molarMass, handbookMolarMass),
    );
    // The masses of radioactive compounds are rounded, and a few densities were revised later.
    const isDefiniteClose =
      definite && Math.abs(definite.molarMass / handbookMolarMass - 1) < 0.005;
    return toResolution(
      match ?? (isDefiniteClose ? definite : null),
      "no formula has the handbook's molar mass",
    );
  }
  // PubChem's own names are less exact than the handbook's, so its structure must agree.
  if (
    definite !== null &&
    (getCrcName(record) !== undefined || confirmed?.formula === definite.formula)
  ) {
    return { formula: definite };
  }
  if (candidates.length > 0) {
    return toResolution(fault ? null : confirmed, 'no structure confirms the name');
  }
  return fault
    ? { dropReason: fault }
    : toResolution(structure, 'no structure, and the name gives no formula');
}
