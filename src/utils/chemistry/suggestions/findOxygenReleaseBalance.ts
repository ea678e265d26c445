import { findNullSpace } from '../balancing/findNullSpace';
import type { SolvedEquation } from '../balancing/solveEquation';
import type { Side } from '../types';

const OXYGEN_SOURCES = ['H2O2', 'O3'];

/**
 * Hydrogen peroxide that is oxidized, like ozone that gives up one atom, keeps an O–O bond and
 * leaves as one O2. Returns the balance that this condition selects, such as the textbook 2 : 5 : 3
 * for KMnO4 + H2O2 + H2SO4, or null when it selects none.
 */
export function findOxygenReleaseBalance({ terms, matrix }: SolvedEquation): bigint[] | null {
  const markTerms = (side: Side, formulas: string[]): bigint[] =>
    terms.map(({ text, formula }) =>
      text.side === side && formulas.includes(formula.formula) ? 1n : 0n,
    );
  const sourceMarks = markTerms('reactant', OXYGEN_SOURCES);
  const oxygenMarks = markTerms('product', ['O2']);
  const conditionRow = sourceMarks.map((mark, index) => mark - oxygenMarks[index]);
  const basis = findNullSpace([...matrix.rows, conditionRow], terms.length);
  return basis.length === 1 && basis[0].every(entry => entry > 0n) ? basis[0] : null;
}
