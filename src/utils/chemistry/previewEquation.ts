import type { Catalog } from '../catalog/types';
import { analyzeEquation } from './balancing/analyzeEquation';
import { MAX_EQUATION_LENGTH, MAX_SPECIES_COUNT } from './limits';
import { findArrow } from './parsing/findArrow';
import { normalizeText } from './parsing/normalizeText';
import { catchNotationError, NotationError } from './parsing/NotationError';
import { parseTerm } from './parsing/parseEquation';
import { findContentRange } from './parsing/splitEquation';
import { splitSide } from './parsing/splitSide';
import type { Term } from './parsing/types';
import type { Side, SourceRange } from './types';

export interface PreviewTerm {
  side: Side;
  coefficientText: string;
  /** The plain formula, or the text as typed when isRead is false. */
  formula: string;
  stateLabel: string;
  isRead: boolean;
}

function toPreviewTerm({ text, formula }: Term): PreviewTerm {
  const { side, coefficientText, stateLabel } = text;
  return { side, coefficientText, formula: formula.formula, stateLabel, isRead: true };
}

function previewSide(
  text: string,
  range: SourceRange,
  side: Side,
  catalog: Catalog,
): PreviewTerm[] {
  return splitSide(text, range)
    .slice(0, MAX_SPECIES_COUNT)
    .map(({ start, end }) => {
      const termText = text.slice(start, end).trim();
      const term = termText && catchNotationError(() => parseTerm(termText, side, catalog));
      return !term || term instanceof NotationError
        ? { side, coefficientText: '', formula: termText, stateLabel: '', isRead: false }
        : toPreviewTerm(term);
    });
}

/** How inputText is read so far. Unlike balanceEquation, it accepts an unfinished equation. */
export function previewEquation(inputText: string, catalog: Catalog): PreviewTerm[] {
  if (inputText.length > MAX_EQUATION_LENGTH || inputText.trim() === '') {
    return [];
  }
  const { text } = normalizeText(inputText);
  const analysis = analyzeEquation(text, catalog);
  if (!(analysis instanceof NotationError)) {
    return analysis.terms.map(toPreviewTerm);
  }
  const { start, end } = findContentRange(text);
  const arrow = catchNotationError(() => findArrow(text));
  if (!arrow || arrow instanceof NotationError) {
    return previewSide(text, { start, end }, 'reactant', catalog);
  }
  return [
    ...previewSide(text, { start, end: arrow.start }, 'reactant', catalog),
    ...previewSide(text, { start: arrow.end, end }, 'product', catalog),
  ];
}
