import type { Side, Species } from '../chemistry/types';

type Term = Pick<Species, 'side' | 'coefficient' | 'formula' | 'stateLabel'>;

/** A state label starts with a lowercase letter, which no group in a formula does. */
const TERM_PATTERN = /^(\d*)(.*?)((?:\([a-z][^()]*\)|[↑↓])*)$/;

/** The inverse of formatEquation. It lets lists typeset saved equations without balancing them. */
export function splitBalancedText(balancedText: string): Term[] {
  return balancedText.split(' → ').flatMap((sideText, sideIndex) => {
    const side: Side = sideIndex === 0 ? 'reactant' : 'product';
    return sideText.split(' + ').map(termText => {
      const [, digits = '', formula = termText, stateLabel = ''] =
        TERM_PATTERN.exec(termText) ?? [];
      return { side, coefficient: Number(digits || 1), formula, stateLabel };
    });
  });
}
