import { parseFormula } from '../chemistry/parsing/parseFormula';
import { findSubstancesByFormula } from './findSubstances';
import type { Catalog } from './types';

const ENDS_WITH_OPERATOR = /(?:^|\s\+|[=>→⇌⇄⟶])$/;
const TERM_BEFORE_PLUS = /([A-Z(][^\s+=>→]*)\+$/;

/** The plus of "CH4+" awaits the next term, while that of "Na+" or "NH4+" is a charge. */
function endsWithAttachedSeparator(text: string, catalog: Catalog): boolean {
  const term = TERM_BEFORE_PLUS.exec(text)?.[1] ?? '';
  const result = parseFormula(term, catalog);
  const element = catalog.elements.find(({ symbol }) => symbol === term);
  return (
    result.ok &&
    !element?.oxidationStates.includes(1) &&
    findSubstancesByFormula(result.formula, catalog).length > 0
  );
}

/** Adds formula to a partly typed equation as its next term. */
export function appendFormula(equationText: string, formula: string, catalog: Catalog): string {
  const text = equationText.trimEnd();
  const isAwaitingTerm = ENDS_WITH_OPERATOR.test(text) || endsWithAttachedSeparator(text, catalog);
  return (isAwaitingTerm ? `${text} ${formula}` : `${text} + ${formula}`).trimStart();
}
