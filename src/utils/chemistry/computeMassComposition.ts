import type { Catalog } from '../catalog/types';
import { getSymbolTable } from './getSymbolTable';
import type { ParsedFormula } from './types';

interface MassShare {
  symbol: string;
  name: string;
  massPercent: number;
}

/** Each element's share of the molar mass, largest first. Nothing is rounded. */
export function computeMassComposition(
  { atomCounts, molarMass }: ParsedFormula,
  catalog: Catalog,
): MassShare[] {
  return [...getSymbolTable(catalog).values()]
    .filter(({ symbol }) => symbol in atomCounts)
    .map(({ symbol, name, atomicMass }) => ({
      symbol,
      name,
      massPercent: (100 * atomCounts[symbol] * atomicMass) / molarMass,
    }))
    .sort((left, right) => right.massPercent - left.massPercent);
}
