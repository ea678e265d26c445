import { getSum } from '../getSum';
import type { Component } from './types';

/** Covers molecules the size of the steroids, fats and most drugs. */
const MAX_ATOM_COUNT = 200;
/** How far, beyond its rounding, a measured ratio may lie from the whole-number ratio. */
const RATIO_TOLERANCE = 0.005;
/** Rough figures can only point to a small formula, so only those get the wide tolerance. */
const ROUGH_RATIO_TOLERANCE = 0.12;
const MAX_ROUGH_SCALE = 8;
/** A further error, as a fraction of the sample, which matters for a trace of hydrogen. */
const FRACTION_TOLERANCE = 0.005;
/** Stops the combinations from doubling with each element. */
const BEAM_WIDTH = 6;

interface Rounding {
  counts: number[];
  /** The sum of the squared deviations, each relative to its tolerance. */
  error: number;
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

/** Extends each rounding by the whole numbers within reach of exactCount, and keeps the best. */
function extendRoundings(
  roundings: Rounding[],
  exactCount: number,
  tolerance: number,
  reach: number,
): Rounding[] {
  const extended: Rounding[] = [];
  for (
    let count = Math.max(1, Math.floor(exactCount - reach) + 1);
    count < exactCount + reach;
    count++
  ) {
    const error = ((count / exactCount - 1) / tolerance) ** 2;
    if (error <= 1) {
      for (const rounding of roundings) {
        extended.push({ counts: rounding.counts.concat(count), error: rounding.error + error });
      }
    }
  }
  return extended.length > BEAM_WIDTH
    ? extended.sort((left, right) => left.error - right.error).slice(0, BEAM_WIDTH)
    : extended;
}

/** Lists the coprime atom counts that lie near the components' mole ratio. */
export function listAtomRatios(components: Component[]): number[][] {
  // The largest share has the smallest relative error, so it fixes the scale.
  const reference = components.reduce((left, right) => (right.value > left.value ? right : left));
  const referenceMoles = reference.value / reference.atomType.atomicMass;
  const moleRatios = components.map(
    ({ value, atomType }) => value / atomType.atomicMass / referenceMoles,
  );
  const maxScale = MAX_ATOM_COUNT / getSum(moleRatios);
  const absoluteTolerance = FRACTION_TOLERANCE * getSum(components.map(({ value }) => value));

  const ratios: number[][] = [];
  for (let scale = 1; scale <= maxScale; scale++) {
    const ratioTolerance = scale <= MAX_ROUGH_SCALE ? ROUGH_RATIO_TOLERANCE : RATIO_TOLERANCE;
    let roundings: Rounding[] = [{ counts: [], error: 0 }];
    components.forEach(({ value, resolution, atomType }, index) => {
      const tolerance = ratioTolerance + (resolution + absoluteTolerance) / value;
      // Hydrogen is so light that rounding its share can hide several atoms.
      const reach = atomType.symbol === 'H' ? 3 : 1;
      roundings = extendRoundings(roundings, scale * moleRatios[index], tolerance, reach);
    });
    for (const { counts } of roundings) {
      if (counts.reduce(getGreatestCommonDivisor) === 1) {
        ratios.push(counts);
      }
    }
  }
  return ratios;
}
