import type { Side, Species } from '../chemistry/types';

type PrintedTerm = Pick<Species, 'coefficient' | 'formula' | 'stateLabel'>;

/** "2H2(g)". A coefficient of 1 is omitted. */
export function formatTerm({ coefficient, formula, stateLabel }: PrintedTerm): string {
  return `${coefficient === 1 ? '' : coefficient}${formula}${stateLabel}`;
}

/** The plain form, "2H2 + O2 → 2H2O", which balances again to the same equation. */
export function formatEquation(equation: { species: (PrintedTerm & { side: Side })[] }): string {
  const formatSide = (side: Side): string =>
    equation.species
      .filter(species => species.side === side)
      .map(formatTerm)
      .join(' + ');
  return `${formatSide('reactant')} → ${formatSide('product')}`;
}
