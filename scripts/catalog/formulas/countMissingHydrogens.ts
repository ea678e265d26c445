import { readSmiles } from '../index/readSmiles';

const VALENCES: Record<string, number> = { B: 3, Al: 3, Si: 4, Ge: 4, Sn: 4, As: 3, Se: 2 };

/**
 * PubChem's older rows omit the hydrogen on silicon and similar atoms: triethylsilane is
 * "CC[Si](CC)CC". Counts the bonds that such atoms lack.
 */
export function countMissingHydrogens(smiles: string): number {
  return (readSmiles(smiles) ?? []).reduce(
    (sum, { symbol, bondOrderSum, hydrogenCount }) =>
      sum + Math.max(0, (VALENCES[symbol] ?? 0) - bondOrderSum - hydrogenCount),
    0,
  );
}
