import { MAX_SPECIES_COUNT } from '../limits';
import type { Side, SourceRange } from '../types';
import { matchAt } from './characters';
import { createEdits, createRange, NotationError } from './NotationError';
import { splitSide } from './splitSide';
import { splitTerm } from './splitTerm';
import type { TermText } from './types';

const ITEM_NUMBER =
  / *(?:(?:Q?\d+[a-z]?|[a-z]|[ivx]+)(?:\.?\) *|[.:] +)|\d+\.(?=[A-Z_])|[A-Z][.)] +|\((?:\d+|[A-Za-z]|[ivx]+)\) +|[•·*-] +)(?=[\w([?□☐])/y;
const ENERGY_TERM = /^(?:[Hh]eat(?: energy)?|HEAT|[Ee]nergy|ENERGY|(?:[Ss]un)?light|Light|Δ|hv)$/;

/** The range of text without a leading item number and a final period. */
export function findContentRange(text: string): SourceRange {
  const trimmedText = text.trimEnd();
  const end = trimmedText.length - (trimmedText.endsWith('.') ? 1 : 0);
  return { start: matchAt(ITEM_NUMBER, text, 0).length, end };
}

function splitTerms(text: string, sideRange: SourceRange, side: Side): TermText[] {
  const terms: TermText[] = [];
  const ranges = splitSide(text, sideRange);
  for (const { start, end } of ranges) {
    const paddedText = text.slice(start, end);
    const termText = paddedText.trim();
    if (termText === '' && ranges.length > 1) {
      const plusRange = createRange(end < sideRange.end ? end : start - 1);
      throw new NotationError('missing_formula', plusRange, createEdits(plusRange, ['']));
    }
    if (termText !== '' && !ENERGY_TERM.test(termText)) {
      terms.push(splitTerm(termText, start + paddedText.indexOf(termText[0]), side));
    }
  }
  return terms;
}

/** equation = side arrow side; side = term { "+" term } */
export function splitEquation(text: string, arrow: SourceRange): TermText[] {
  const { start, end } = findContentRange(text);
  const reactants = splitTerms(text, { start, end: arrow.start }, 'reactant');
  if (reactants.length === 0) {
    throw new NotationError('missing_reactants', arrow);
  }
  const products = splitTerms(text, { start: arrow.end, end }, 'product');
  if (products.length === 0) {
    throw new NotationError('missing_products', arrow);
  }
  const terms = reactants.concat(products);
  if (terms.length > MAX_SPECIES_COUNT) {
    throw new NotationError('too_many_species', terms[MAX_SPECIES_COUNT]);
  }
  return terms;
}
