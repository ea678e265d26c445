import type { Catalog } from '../../catalog/types';
import { isCommonIon } from '../parsing/commonIons';
import { findArrow } from '../parsing/findArrow';
import { catchNotationError, NotationError } from '../parsing/NotationError';
import { parseEquation } from '../parsing/parseEquation';
import type { SourceRange } from '../types';
import { rejectAmbiguousMultiplier } from './rejectAmbiguousMultiplier';
import { repairLetterCase } from './repairLetterCase';
import { solveEquation, type SolvedEquation } from './solveEquation';

export type Analysis = SolvedEquation | NotationError;

export function isBalanced(analysis: Analysis): boolean {
  return !(analysis instanceof NotationError) && analysis.coefficients !== null;
}

function analyzeAtArrow(text: string, arrow: SourceRange, catalog: Catalog): Analysis {
  return catchNotationError(() => {
    const equation = solveEquation(parseEquation(text, arrow, catalog));
    rejectAmbiguousMultiplier(equation, catalog);
    return repairLetterCase(text, equation, catalog);
  });
}

/** Whether the last reactant is a familiar anion in an equation that has other ions too. */
function isIonicReading({ terms }: SolvedEquation): boolean {
  const { formula } = terms[terms.findIndex(({ text }) => text.side === 'product') - 1];
  return isCommonIon(formula) && terms.filter(term => term.formula.charge !== 0).length > 1;
}

/** In "Cl-->AgCl" the first dashes are a charge if the equation does not balance otherwise. */
function analyzeWithDashAsCharge(
  text: string,
  arrow: SourceRange,
  plainAnalysis: Analysis,
  catalog: Catalog,
): Analysis {
  const isChargeIncomplete =
    plainAnalysis instanceof NotationError && plainAnalysis.errorCause === 'invalid_charge';
  // The arrow keeps one dash, unless a caret needs it: "SO4^2->BaSO4".
  const lastStart = Math.min(arrow.start + 2, arrow.end - (isChargeIncomplete ? 1 : 2));
  let bestAnalysis = plainAnalysis;
  for (let start = arrow.start + 1; start <= lastStart; start++) {
    const analysis = analyzeAtArrow(text, { start, end: arrow.end }, catalog);
    if (isBalanced(analysis)) {
      return analysis;
    }
    if (!(analysis instanceof NotationError) && isIonicReading(analysis)) {
      bestAnalysis = analysis;
    }
  }
  return bestAnalysis;
}

/** Parses and solves normalized text. */
export function analyzeEquation(text: string, catalog: Catalog): Analysis {
  const arrow = catchNotationError(() => findArrow(text));
  if (arrow instanceof NotationError) {
    return arrow;
  }
  if (!arrow) {
    return new NotationError(text.trim() === '' ? 'empty_input' : 'missing_arrow');
  }
  const analysis = analyzeAtArrow(text, arrow, catalog);
  const isDashAttached = text[arrow.start] === '-' && text[arrow.start - 1] !== ' ';
  return isDashAttached && !isBalanced(analysis)
    ? analyzeWithDashAsCharge(text, arrow, analysis, catalog)
    : analysis;
}
