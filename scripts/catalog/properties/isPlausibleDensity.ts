import type { Element, PhysicalState } from '../../../src/utils/catalog/types';
import type { ParsedFormula } from '../../../src/utils/chemistry/types';

/** Girolami's atomic volumes in cm³/mol, by period. */
const ATOMIC_VOLUMES = [5, 10, 20, 25, 37.5, 45, 45];
/** Measured over estimated density. Hydrogen bonds make sugars the densest. */
const SOLID_RATIO_RANGE = [0.88, 1.65];
const LIQUID_RATIO_RANGE = [0.8, 1.5];

/** Screens an organic density for misprints against an estimate, which is itself never stored. */
export function isPlausibleDensity(
  densityGPerCm3: number,
  state: PhysicalState,
  { atomCounts, molarMass }: ParsedFormula,
  elements: Element[],
): boolean {
  const molarVolume = Object.entries(atomCounts).reduce((sum, [symbol, count]) => {
    const period = elements.find(element => element.symbol === symbol)?.period ?? 1;
    return sum + count * ATOMIC_VOLUMES[period - 1];
  }, 0);
  const ratio = densityGPerCm3 / (molarMass / molarVolume);
  const [minRatio, maxRatio] = state === 'solid' ? SOLID_RATIO_RANGE : LIQUID_RATIO_RANGE;
  return ratio >= minRatio && ratio <= maxRatio;
}
