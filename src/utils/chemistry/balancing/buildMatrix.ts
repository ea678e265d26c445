import { multiplyCounts, scaleToIntegers, type Count } from '../count';
import type { Term } from '../parsing/types';

export const CHARGE_LABEL = 'charge';

export interface ConservationMatrix {
  /** The symbol that each row conserves, or CHARGE_LABEL. */
  labels: string[];
  /** One column per species, negated for products. Each row is scaled to integers. */
  rows: bigint[][];
}

export function buildMatrix(terms: Term[]): ConservationMatrix {
  const labels: string[] = [];
  const rows: Count[][] = [];
  const getRow = (label: string): Count[] => {
    if (!labels.includes(label)) {
      labels.push(label);
      rows.push(terms.map(() => 0));
    }
    return rows[labels.indexOf(label)];
  };
  terms.forEach(({ text, formula }, columnIndex) => {
    const sign = text.side === 'reactant' ? 1 : -1;
    for (const { type, count } of formula.atoms) {
      getRow(type.symbol)[columnIndex] = multiplyCounts(count, sign);
    }
    if (formula.charge !== 0) {
      getRow(CHARGE_LABEL)[columnIndex] = sign * formula.charge;
    }
  });
  return { labels, rows: rows.map(scaleToIntegers) };
}
