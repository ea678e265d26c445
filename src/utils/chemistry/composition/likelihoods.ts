import { hasCarbon } from './createFormulaPrior';
import { getSum } from '../getSum';
import type { Component, Measurement } from './types';

/**
 * The origin of the figures is unknown, so each likelihood is a weighted sum over the usual ones.
 * Errors are standard deviations, and come on top of the rounding of the typed digits.
 */
const COMPOSITION_ERRORS = [
  // Calculated with today's atomic masses.
  { organicWeight: 0.5, inorganicWeight: 0.45, relativeError: 0.0001, fractionError: 0.00005 },
  // Calculated with rounded atomic masses.
  { organicWeight: 0.3, inorganicWeight: 0.3, relativeError: 0.001, fractionError: 0.0002 },
  // An elemental analysis, which journals accept within 0.4 percentage points.
  { organicWeight: 0.2, inorganicWeight: 0.15, relativeError: 0.002, fractionError: 0.0015 },
  // An oxide or a salt weighed in a teaching laboratory.
  { organicWeight: 0.001, inorganicWeight: 0.1, relativeError: 0.03, fractionError: 0.0015 },
];
const MOLAR_MASS_ERRORS = [
  { weight: 0.7, relativeError: 0.002 },
  { weight: 0.3, relativeError: 0.02 },
];

/** The variance of the logarithm of a value that was rounded to its resolution. */
function getRoundingVariance({ value, resolution }: Measurement): number {
  return (resolution / value) ** 2 / 12;
}

/**
 * Returns the probability density of the measured log mole ratios given a formula's atom counts.
 * The errors are normal in the logarithms, and the unknown sample size is integrated out.
 */
export function createCompositionLikelihood(components: Component[]): (counts: number[]) => number {
  const total = getSum(components.map(({ value }) => value));
  const logMoles = components.map(({ value, atomType }) => Math.log(value / atomType.atomicMass));
  const errorModels = COMPOSITION_ERRORS.map(errors => {
    const { organicWeight, inorganicWeight, relativeError, fractionError } = errors;
    const weight = hasCarbon(components) ? organicWeight : inorganicWeight;
    const precisions = components.map(component => {
      const absoluteVariance = ((fractionError * total) / component.value) ** 2;
      return 1 / (getRoundingVariance(component) + relativeError ** 2 + absoluteVariance);
    });
    const precisionSum = getSum(precisions);
    const peakDensity = precisions.reduce(
      (product, precision) => product * Math.sqrt(precision / (2 * Math.PI)),
      weight * Math.sqrt((2 * Math.PI) / precisionSum),
    );
    return { precisions, precisionSum, peakDensity };
  });

  return counts => {
    const residuals = counts.map((count, index) => logMoles[index] - Math.log(count));
    let density = 0;
    for (const { precisions, precisionSum, peakDensity } of errorModels) {
      let weightedSum = 0;
      let weightedSquareSum = 0;
      for (let index = 0; index < residuals.length; index++) {
        weightedSum += precisions[index] * residuals[index];
        weightedSquareSum += precisions[index] * residuals[index] ** 2;
      }
      const chiSquared = weightedSquareSum - weightedSum ** 2 / precisionSum;
      density += peakDensity * Math.exp(-chiSquared / 2);
    }
    return density;
  };
}

/** The probability density of the measured log molar mass given a formula's molar mass. */
export function getMolarMassLikelihood(measured: Measurement, molarMass: number): number {
  const residual = Math.log(measured.value / molarMass);
  return getSum(
    MOLAR_MASS_ERRORS.map(({ weight, relativeError }) => {
      const variance = getRoundingVariance(measured) + relativeError ** 2;
      return (
        (weight * Math.exp(-(residual ** 2) / (2 * variance))) / Math.sqrt(2 * Math.PI * variance)
      );
    }),
  );
}
