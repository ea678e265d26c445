import type { AtomCounts } from './types';

/** Carbon, hydrogen, then the rest alphabetically; all alphabetically without carbon. */
export function getHillFormula(atomCounts: AtomCounts): string {
  const symbols = Object.keys(atomCounts).sort();
  const leadingSymbols = 'C' in atomCounts ? ['C', 'H'].filter(symbol => symbol in atomCounts) : [];
  return [...leadingSymbols, ...symbols.filter(symbol => !leadingSymbols.includes(symbol))]
    .map(symbol => (atomCounts[symbol] === 1 ? symbol : `${symbol}${atomCounts[symbol]}`))
    .join('');
}
