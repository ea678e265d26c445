import type { Catalog, Element } from '../catalog/types';

export interface AtomType {
  symbol: string;
  name: string;
  atomicMass: number;
  /** Hydrogen for D and T. */
  element: Element;
}

export type SymbolTable = ReadonlyMap<string, AtomType>;

// Masses from the 2020 Atomic Mass Evaluation.
const HYDROGEN_ISOTOPES = [
  { symbol: 'D', name: 'Deuterium', atomicMass: 2.014102 },
  { symbol: 'T', name: 'Tritium', atomicMass: 3.016049 },
];

const symbolTables = new WeakMap<Element[], SymbolTable>();

/** Every symbol that a formula may contain. */
export function getSymbolTable({ elements }: Catalog): SymbolTable {
  let symbolTable = symbolTables.get(elements);
  if (!symbolTable) {
    const atomTypes = [
      ...elements.map(element => {
        const { symbol, name, atomicMass } = element;
        return { symbol, name, atomicMass, element };
      }),
      ...HYDROGEN_ISOTOPES.map(isotope => ({ ...isotope, element: elements[0] })),
    ];
    symbolTable = new Map(atomTypes.map(atomType => [atomType.symbol, atomType]));
    symbolTables.set(elements, symbolTable);
  }
  return symbolTable;
}
