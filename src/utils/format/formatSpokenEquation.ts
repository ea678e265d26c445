import { typesetFormula } from './typesetFormula';

/**
 * A plain equation for a button's label. Voice control matches labels against the visible words,
 * where a coefficient is a word of its own and a charge has no caret.
 */
export function formatSpokenEquation(plainText: string): string {
  return plainText
    .replace(/(?:^| )\d[\d.,/]*(?=[^\d.,/ ])/g, '$& ')
    .replace(/\^\d*[+-]/g, typesetFormula);
}
