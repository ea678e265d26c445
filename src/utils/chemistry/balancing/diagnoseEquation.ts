import type { ErrorCause } from '../equationError';
import { getSum } from '../getSum';
import type { Term } from '../parsing/types';
import type { Side } from '../types';
import { CHARGE_LABEL } from './buildMatrix';
import { findNullSpace } from './findNullSpace';
import type { SolvedEquation } from './solveEquation';

interface Diagnosis {
  cause: ErrorCause;
  subjects: string[];
  /** The first term at fault, if the cause has one. */
  term?: Term;
}

function diagnoseLoneElements(terms: Term[], side: Side, cause: ErrorCause): Diagnosis | null {
  const isLone = (symbol: string): boolean =>
    terms.every(({ text, formula }) => text.side === side || !(symbol in formula.atomCounts));
  const getLoneSymbols = ({ formula }: Term): string[] =>
    Object.keys(formula.atomCounts).filter(isLone);
  const subjects = [...new Set(terms.flatMap(getLoneSymbols))];
  const term = terms.find(candidate => getLoneSymbols(candidate).length > 0);
  return term ? { cause, subjects, term } : null;
}

function diagnoseNoSolution({ terms, matrix }: SolvedEquation): Diagnosis {
  const atomRows = matrix.rows.filter((_, index) => matrix.labels[index] !== CHARGE_LABEL);
  return (
    diagnoseLoneElements(terms, 'reactant', 'element_only_in_reactants') ??
    diagnoseLoneElements(terms, 'product', 'element_only_in_products') ?? {
      cause: findNullSpace(atomRows, terms.length).length > 0 ? 'charge_differs' : 'no_solution',
      subjects: [],
    }
  );
}

/** Of vector and its negation, the one that moves fewer species across the arrow. */
export function orientVector(vector: bigint[]): bigint[] {
  const signs = vector.filter(entry => entry !== 0n).map(entry => (entry > 0n ? 1 : -1));
  const signSum = getSum(signs);
  return (signSum || signs[0]) > 0 ? vector : vector.map(entry => -entry);
}

function blameTerms(cause: ErrorCause, terms: Term[]): Diagnosis {
  return { cause, subjects: [...new Set(terms.map(term => term.formula.formula))], term: terms[0] };
}

function findTermsOnBothSides(terms: Term[]): Term[] {
  return terms.filter(
    ({ text, formula }) =>
      text.side === 'reactant' &&
      terms.some(
        other =>
          other.text.side === 'product' &&
          other.formula.formula === formula.formula &&
          other.text.stateLabel === text.stateLabel,
      ),
  );
}

/** Explains why an equation that parses has no single positive balance. */
export function diagnoseEquation(equation: SolvedEquation): Diagnosis {
  const { terms, basis } = equation;
  if (basis.length === 0) {
    return diagnoseNoSolution(equation);
  }
  if (basis.length > 1) {
    const repeatedTerms = findTermsOnBothSides(terms);
    return repeatedTerms.length > 0
      ? blameTerms('species_on_both_sides', repeatedTerms)
      : { cause: 'independent_reactions', subjects: [] };
  }
  const vector = orientVector(basis[0]);
  const unusedTerms = terms.filter((_, index) => vector[index] === 0n);
  return unusedTerms.length > 0
    ? blameTerms('zero_coefficient', unusedTerms)
    : blameTerms(
        'negative_coefficient',
        terms.filter((_, index) => vector[index] < 0n),
      );
}
