import type { Component } from './types';

const ORGANIC_SIZE_EXPONENT = 1;
const INORGANIC_SIZE_EXPONENT = 2.5;
const RADICAL_FACTOR = 0.001;
/** More hydrogen than the other atoms can bond occurs only in hydrates and ammonium salts. */
const OVERSATURATION_FACTOR = 0.01;

const SYMBOLS_BY_VALENCE = [
  [],
  ['H', 'D', 'T', 'F', 'Cl', 'Br', 'I'],
  ['O', 'S'],
  ['N', 'P', 'B'],
  ['C', 'Si'],
];

export function hasCarbon(components: Component[]): boolean {
  return components.some(({ atomType }) => atomType.symbol === 'C');
}

/**
 * Returns how plausible a molecular formula is before any measurement, up to a constant factor.
 * Small formulas are the more common ones, above all without carbon.
 */
export function createFormulaPrior(components: Component[]): (counts: number[]) => number {
  const sizeExponent = hasCarbon(components) ? ORGANIC_SIZE_EXPONENT : INORGANIC_SIZE_EXPONENT;
  const valences = components.map(({ atomType }) =>
    SYMBOLS_BY_VALENCE.findIndex(symbols => symbols.includes(atomType.symbol)),
  );
  const isOrganic = hasCarbon(components) && !valences.includes(-1);

  return counts => {
    let atomCount = 0;
    let countProduct = 1;
    let unsaturationDegree = 1;
    for (let index = 0; index < counts.length; index++) {
      atomCount += counts[index];
      countProduct *= counts[index];
      unsaturationDegree += (counts[index] * (valences[index] - 2)) / 2;
    }
    const sizePrior = (counts.length / atomCount) ** sizeExponent / countProduct;
    if (isOrganic && !Number.isInteger(unsaturationDegree)) {
      return RADICAL_FACTOR * sizePrior;
    }
    return isOrganic && unsaturationDegree < 0 ? OVERSATURATION_FACTOR * sizePrior : sizePrior;
  };
}
