import Fraction from 'fraction.js';
import { getConservedCount, getConservedLabels, roundCount } from './getAtomBalance';
import type { BalancedEquation } from './types';

export interface ConservationEquation {
  /** An element symbol or CHARGE_LABEL. */
  label: string;
  /** The atoms, or the charge, in one unit of each species. */
  counts: number[];
}

interface Deduction {
  speciesIndex: number;
  /** The equation that leaves this unknown alone, or null when several are solved together. */
  label: string | null;
}

export interface BalancingSteps {
  equations: ConservationEquation[];
  /** The species whose unknown is set to 1. */
  startIndex: number;
  deductions: Deduction[];
  /** Each unknown as a fraction in lowest terms, such as "3/4". */
  values: string[];
  /** The least common denominator of values. */
  multiplier: number;
}

/** Substitutes known values into the equations while one of them has a single unknown left. */
function deduceUnknowns(equations: ConservationEquation[], startIndex: number): Deduction[] {
  const knownIndexes = new Set([startIndex]);
  const getUnknownIndexes = ({ counts }: ConservationEquation): number[] =>
    counts.flatMap((count, index) => (count !== 0 && !knownIndexes.has(index) ? [index] : []));
  const findSolvable = (): ConservationEquation | undefined =>
    equations.find(equation => getUnknownIndexes(equation).length === 1);
  const deductions: Deduction[] = [];
  for (let equation = findSolvable(); equation; equation = findSolvable()) {
    const [speciesIndex] = getUnknownIndexes(equation);
    knownIndexes.add(speciesIndex);
    deductions.push({ speciesIndex, label: equation.label });
  }
  return deductions;
}

/** The algebraic method as a student would write it, starting where substitution gets furthest. */
export function getBalancingSteps({ species }: BalancedEquation): BalancingSteps {
  const equations = getConservedLabels(species).map(label => ({
    label,
    counts: species.map(term => roundCount(getConservedCount(term, label))),
  }));
  const deductionsByStart = species.map((_, index) => deduceUnknowns(equations, index));
  const lengths = deductionsByStart.map(deductions => deductions.length);
  const startIndex = lengths.indexOf(Math.max(...lengths));
  const substitutions = deductionsByStart[startIndex];
  const simultaneous = species
    .map((_, speciesIndex) => ({ speciesIndex, label: null }))
    .filter(
      ({ speciesIndex }) =>
        speciesIndex !== startIndex &&
        substitutions.every(step => step.speciesIndex !== speciesIndex),
    );
  const multiplier = species[startIndex].coefficient;
  return {
    equations,
    startIndex,
    deductions: [...substitutions, ...simultaneous],
    values: species.map(({ coefficient }) => new Fraction(coefficient, multiplier).toFraction()),
    multiplier,
  };
}
