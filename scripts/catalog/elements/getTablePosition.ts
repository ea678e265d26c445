import type { Element, ElementCategory } from '../../../src/utils/catalog/types';
import type { MendeleevElement } from './readMendeleevElements';

type TablePosition = Pick<Element, 'category' | 'group' | 'period' | 'gridRow' | 'gridCol'>;

/** The chemistry of meitnerium and the heavier elements has barely been observed. */
export const FIRST_UNCHARACTERIZED_ATOMIC_NUMBER = 109;

const F_BLOCK_LENGTH = 15;
const F_BLOCK_FIRST_COLUMN = 3;
const F_BLOCK_ROWS = [
  { category: 'lanthanide', firstAtomicNumber: 57, gridRow: 8 },
  { category: 'actinide', firstAtomicNumber: 89, gridRow: 9 },
] as const;
const NONMETALS = ['H', 'C', 'N', 'O', 'P', 'S', 'Se'];
const METALLOIDS = ['B', 'Si', 'Ge', 'As', 'Sb', 'Te'];
const CATEGORY_BY_GROUP: Record<number, ElementCategory> = {
  1: 'alkali',
  2: 'alkaline-earth',
  17: 'halogen',
  18: 'noble-gas',
};

function getCategory(symbol: string, atomicNumber: number, group: number): ElementCategory {
  if (atomicNumber >= FIRST_UNCHARACTERIZED_ATOMIC_NUMBER) {
    return 'unknown';
  }
  if (NONMETALS.includes(symbol)) {
    return 'nonmetal';
  }
  if (METALLOIDS.includes(symbol)) {
    return 'metalloid';
  }
  return CATEGORY_BY_GROUP[group] ?? (group <= 12 ? 'transition' : 'post-transition');
}

export function getTablePosition(source: MendeleevElement): TablePosition {
  const { symbol, atomicNumber, group, period } = source;
  for (const { category, firstAtomicNumber, gridRow } of F_BLOCK_ROWS) {
    const offset = atomicNumber - firstAtomicNumber;
    if (offset >= 0 && offset < F_BLOCK_LENGTH) {
      return { category, group: null, period, gridRow, gridCol: F_BLOCK_FIRST_COLUMN + offset };
    }
  }
  if (group === null) {
    throw new Error(`Element ${symbol} is outside the f-block but its group is null`);
  }
  const category = getCategory(symbol, atomicNumber, group);
  return { category, group, period, gridRow: period, gridCol: group };
}
