import { multiplyCounts, scaleToIntegers, type Count } from '../count';
import type { Term } from '../parsing/types';

export const CHARGE_LABEL = 'charge';

export interface ConservationMatrix {
  /** The symbol that each row conserves, or CHARGE_LABEL. */
  labels: string[];
  /** One column per species, negated for products. Each row is scaled to integers. */
  rows: bigint[][];
}

interface CountMatrix {
  labels: string[];
  rows: Count[][];
}

function findOrAddRow({ labels, rows }: CountMatrix, label: string, columnCount: number): Count[] {
  let rowIndex = labels.indexOf(label);
  if (rowIndex === -1) {
    rowIndex = labels.length;
    labels.push(label);
    rows.push(new Array<Count>(columnCount).fill(0));
  }
  return rows[rowIndex];
}

export function buildMatrix(terms: Term[]): ConservationMatrix {
  const matrix: CountMatrix = { labels: [], rows: [] };
  terms.forEach(({ text, formula }, columnIndex) => {
    const isReactant = text.side === 'reactant';
    for (const { type, count } of formula.atoms) {
      const row = findOrAddRow(matrix, type.symbol, terms.length);
      row[columnIndex] = isReactant ? count : multiplyCounts(count, -1);
    }
    if (formula.charge !== 0) {
      const row = findOrAddRow(matrix, CHARGE_LABEL, terms.length);
      row[columnIndex] = isReactant ? formula.charge : -formula.charge;
    }
  });
  return { labels: matrix.labels, rows: matrix.rows.map(scaleToIntegers) };
}
