import type { Catalog } from '../../catalog/types';
import { analyzeEquation } from '../balancing/analyzeEquation';
import type { SolvedEquation } from '../balancing/solveEquation';
import type { Suggestion } from '../equationError';
import { isKnownFormula } from '../parsing/isKnownFormula';
import { normalizeText } from '../parsing/normalizeText';
import { NotationError } from '../parsing/NotationError';
import { findRecasedTexts } from '../parsing/repairTerms';
import { findRespellings } from './findRespellings';

function hasOnlyKnownFormulas({ terms }: SolvedEquation, catalog: Catalog): boolean {
  return terms.every(({ formula }) => isKnownFormula(formula, catalog));
}

/**
 * CS(s) -> CS(g) balances as typed, and may be meant so. Returns the near spelling in which every
 * species is a known one, when the typed one has unknown species.
 */
export function suggestRereading(inputText: string, catalog: Catalog): Suggestion | null {
  const { text } = normalizeText(inputText);
  const analysis = analyzeEquation(text, catalog);
  if (analysis instanceof NotationError || hasOnlyKnownFormulas(analysis, catalog)) {
    return null;
  }
  const rereading = [
    ...findRecasedTexts(text, analysis.terms, catalog),
    ...findRespellings(text),
  ].find(candidate => {
    const other = analyzeEquation(candidate, catalog);
    return (
      !(other instanceof NotationError) &&
      other.coefficients !== null &&
      hasOnlyKnownFormulas(other, catalog)
    );
  });
  return rereading ? { kind: 'correction', inputText: rereading } : null;
}
