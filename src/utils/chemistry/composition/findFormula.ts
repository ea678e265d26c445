import type { ParsedFormula } from '../types';
import { hasCarbon } from './createFormulaPrior';
import { getSum } from '../getSum';
import { getFormulaMass, rankFormulas } from './rankFormulas';
import type { Component, CompositionUnit, FormulaCandidate, Measurement } from './types';
import { writeFormula } from './writeFormula';

export interface Composition {
  /** At least two, each of another element. */
  components: Component[];
  unit: CompositionUnit;
  /** In g/mol. */
  molarMass: Measurement | null;
}

export interface FormulaFit {
  empirical: ParsedFormula;
  /** Null without a molar mass, or when it is no whole multiple of the empirical formula's. */
  molecular: ParsedFormula | null;
  /** What the formula predicts for each component, in the composition's unit. */
  calculatedValues: number[];
}

export type CompositionResult =
  | { kind: 'wrong_total'; totalPercent: number }
  | { kind: 'no_fit' }
  | {
      kind: 'fit';
      bestFit: FormulaFit;
      /** True when bestFit reproduces the figures and no other formula comes close. */
      isCertain: boolean;
      /** The runners-up of an uncertain fit, most probable first. */
      alternatives: FormulaFit[];
    };

const MIN_TOTAL_TOLERANCE_PERCENT = 1;
const CERTAIN_PROBABILITY = 0.97;
const MIN_FIT_PROBABILITY = 0.25;
const MIN_ALTERNATIVE_PROBABILITY = 0.05;
const MAX_ALTERNATIVE_COUNT = 3;
/** Some ratio such as 7 : 10 fits any figures, but is rare without carbon, so it needs more evidence. */
const MAX_SMALL_COUNT = 6;
const MIN_LARGE_RATIO_PROBABILITY = 0.7;
/** Allows for rounded atomic masses, as a fraction of the sample. */
const REPRODUCTION_TOLERANCE = 0.0015;
/** A figure such as "3%" of hydrogen fits several counts, whichever of them is the likeliest. */
const MAX_CERTAIN_RELATIVE_RESOLUTION = 0.15;

export function getTotal(components: Component[]): number {
  return getSum(components.map(({ value }) => value));
}

function createFormula(counts: number[], components: Component[]): ParsedFormula {
  const atomTypes = components.map(({ atomType }) => atomType);
  const atomCounts = Object.fromEntries(
    atomTypes.map(({ symbol }, index) => [symbol, counts[index]]),
  );
  const molarMass = getFormulaMass(counts, components);
  return { formula: writeFormula(atomCounts, atomTypes), atomCounts, charge: 0, molarMass };
}

function createFit(
  { counts, multiplier }: FormulaCandidate,
  { components, unit }: Composition,
): FormulaFit {
  const empirical = createFormula(counts, components);
  const total = unit === '%' ? 100 : getTotal(components);
  return {
    empirical,
    molecular:
      multiplier === null
        ? null
        : createFormula(
            counts.map(count => count * multiplier),
            components,
          ),
    calculatedValues: components.map(
      ({ atomType }, index) => (total * counts[index] * atomType.atomicMass) / empirical.molarMass,
    ),
  };
}

function reproducesFigures({ calculatedValues }: FormulaFit, components: Component[]): boolean {
  const tolerance = REPRODUCTION_TOLERANCE * getTotal(components);
  return components.every(
    ({ value, resolution }, index) =>
      Math.abs(value - calculatedValues[index]) <= resolution / 2 + tolerance,
  );
}

function isCoarse({ value, resolution }: Measurement): boolean {
  return resolution > MAX_CERTAIN_RELATIVE_RESOLUTION * value;
}

function isPlausible(
  { counts, multiplier, probability }: FormulaCandidate,
  components: Component[],
): boolean {
  const isLargeRatio =
    !hasCarbon(components) && multiplier === null && Math.min(...counts) > MAX_SMALL_COUNT;
  return probability >= (isLargeRatio ? MIN_LARGE_RATIO_PROBABILITY : MIN_FIT_PROBABILITY);
}

/** Finds the empirical formula and, given a molar mass, the molecular formula. */
export function findFormula(composition: Composition): CompositionResult {
  const { components, unit, molarMass } = composition;
  const total = getTotal(components);
  const roundingError = getSum(components.map(({ resolution }) => Math.min(resolution, 1) / 2));
  if (
    unit === '%' &&
    Math.abs(total - 100) > Math.max(MIN_TOTAL_TOLERANCE_PERCENT, roundingError)
  ) {
    return { kind: 'wrong_total', totalPercent: total };
  }

  const [best, ...others] = rankFormulas(components, molarMass);
  if (!best || !isPlausible(best, components)) {
    return { kind: 'no_fit' };
  }
  const bestFit = createFit(best, composition);
  const isCertain =
    best.probability >= CERTAIN_PROBABILITY &&
    reproducesFigures(bestFit, components) &&
    !components.some(isCoarse);
  const alternatives = others
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .filter(({ probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY)
    .map(candidate => createFit(candidate, composition));
  return { kind: 'fit', bestFit, isCertain, alternatives };
}
