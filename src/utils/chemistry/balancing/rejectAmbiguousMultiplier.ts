import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { catchNotationError, createEdits, NotationError } from '../parsing/NotationError';
import { readFormula } from '../parsing/readFormula';
import type { Term } from '../parsing/types';
import { buildMatrix } from './buildMatrix';
import { getTypedCoefficients, isConserved, type SolvedEquation } from './solveEquation';

function hasNumberBeforeParts({ text, formula }: Term): boolean {
  return Number(text.typedCoefficient) > 1 && formula.formula.includes('·');
}

/**
 * In oxide notation the leading number belongs to the first part: 2CaO·SiO2 is Ca2SiO4. It is
 * taken as a coefficient when the typed coefficients balance, and before a hydrate unless they
 * balance only the other way, as with 2CaSO4·H2O.
 */
export function rejectAmbiguousMultiplier(
  { terms, matrix }: SolvedEquation,
  catalog: Catalog,
): void {
  if (!terms.some(hasNumberBeforeParts) || isConserved(matrix, getTypedCoefficients(terms))) {
    return;
  }
  for (const term of terms.filter(hasNumberBeforeParts)) {
    const { text } = term;
    const [firstPart, ...otherParts] = term.formula.formula.split('·');
    const grouped = [`(${firstPart})${text.coefficientText}`, ...otherParts].join('·');
    const formula = catchNotationError(() => readFormula(grouped, 0, getSymbolTable(catalog)));
    if (formula instanceof NotationError) {
      continue;
    }
    const groupedTerm = { ...term, formula, text: { ...text, typedCoefficient: null } };
    const groupedTerms = terms.map(other => (other === term ? groupedTerm : other));
    if (
      !otherParts[0].endsWith('H2O') ||
      isConserved(buildMatrix(groupedTerms), getTypedCoefficients(groupedTerms))
    ) {
      const range = { start: text.start, end: text.formulaStart + text.formulaText.length };
      const corrections = createEdits(range, [grouped, term.formula.formula]);
      throw new NotationError('ambiguous_multiplier', range, corrections);
    }
  }
}
