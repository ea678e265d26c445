import type { Element, PhysicalState } from '../../../src/utils/catalog/types';
import { type AnalyzedFormula, isOrganic } from '../formulas/analyzeFormula';
import { getStateAt25C, ROOM_TEMPERATURE_C } from '../getStateAt25C';
import type { SourceRecord, Temperatures } from '../sources/types';
import { MAX_GAS_DENSITY_G_PER_CM3 } from '../units';
import { listReadings } from './chooseTemperatures';

/** No gas in the handbook has this many atoms other than hydrogen and fluorine. */
const MIN_CONDENSED_ATOM_COUNT = 6;
/** Solids that boil below this are rare, and the handbook gives their melting points. */
const MAX_LIQUID_BOILING_POINT_C = 120;
/** An ammonium salt, a hydrate, or a metal's salt of a common oxoacid. */
const IONIC_FORMULA_PATTERN =
  /^\(?NH4|·|^(?!Cl|Br)[A-Z][a-z]\d?\(?(SO[34]|NO3|CO3|PO4|OH|C2O4|CrO4|CH3COO)/;
const SALT_FORMING_CATEGORIES = ['alkali', 'alkaline-earth', 'lanthanide'];

function isTooLargeForGas({ atomCounts }: AnalyzedFormula): boolean {
  const atomCount = Object.entries(atomCounts)
    .filter(([symbol]) => !['H', 'D', 'F'].includes(symbol))
    .reduce((sum, [, count]) => sum + count, 0);
  return atomCount >= MIN_CONDENSED_ATOM_COUNT;
}

function isIonicSolid(
  record: SourceRecord,
  formula: AnalyzedFormula,
  elements: Element[],
): boolean {
  const hasSaltFormingMetal = elements.some(
    ({ symbol, category }) =>
      symbol in formula.atomCounts && SALT_FORMING_CATEGORIES.includes(category),
  );
  const components = record.identity?.smiles.split('.') ?? [];
  const isHydrohalide = components.length > 1 && components.some(part => /^(Cl|Br)$/.test(part));
  const isOrganometallic = isOrganic(formula) && !('O' in formula.atomCounts);
  return (
    (hasSaltFormingMetal && !isOrganometallic) ||
    (isHydrohalide && 'N' in formula.atomCounts) ||
    IONIC_FORMULA_PATTERN.test(formula.formula)
  );
}

/** The side of 25 °C on which the melting point lies, even where the sources differ on its value. */
function isMeltedAt25C(record: SourceRecord, meltingPointC: number | null): boolean | null {
  const valuesC =
    meltingPointC === null
      ? listReadings(record, 'meltingPointC').map(reading => reading.valueC)
      : [meltingPointC];
  const sides = new Set(valuesC.map(valueC => valueC <= ROOM_TEMPERATURE_C));
  return sides.size === 1 ? sides.has(true) : null;
}

/** Uses the strongest evidence at hand, and gives 'unknown' where none is conclusive. */
export function inferState(
  record: SourceRecord,
  formula: AnalyzedFormula,
  { meltingPointC, boilingPointC }: Temperatures,
  elements: Element[],
): PhysicalState {
  const { crcInorganic, crcOrganic, molarVolume, thermodynamics } = record;
  const stateByTemperature = getStateAt25C(meltingPointC, boilingPointC);
  if (stateByTemperature !== 'unknown') {
    return stateByTemperature;
  }
  const boilingReadings = listReadings(record, 'boilingPointC');
  const isGasInEverySource =
    boilingReadings.length > 1 &&
    boilingReadings.every(({ valueC }) => valueC <= ROOM_TEMPERATURE_C);
  if (
    isGasInEverySource ||
    (crcInorganic?.densityGPerCm3 ?? Infinity) < MAX_GAS_DENSITY_G_PER_CM3
  ) {
    return 'gas';
  }
  if (meltingPointC === null && isIonicSolid(record, formula, elements)) {
    return 'solid';
  }
  const isCondensed =
    boilingPointC !== null || molarVolume !== undefined || isTooLargeForGas(formula);
  if (molarVolume && meltingPointC === null) {
    return molarVolume.phase;
  }
  const isMelted = isMeltedAt25C(record, meltingPointC);
  if (isMelted !== null) {
    return isMelted ? (isCondensed ? 'liquid' : 'unknown') : 'solid';
  }
  if (listReadings(record, 'meltingPointC').length > 0) {
    return 'unknown';
  }
  const { solid, liquid, gas } = thermodynamics?.phases ?? {};
  if (solid && !liquid && (isCondensed || !gas)) {
    return 'solid';
  }
  const hasLiquidEvidence =
    (liquid && !solid) ||
    crcOrganic?.hasRefractiveIndex ||
    (boilingPointC ?? Infinity) < MAX_LIQUID_BOILING_POINT_C;
  return isCondensed && hasLiquidEvidence ? 'liquid' : 'unknown';
}
