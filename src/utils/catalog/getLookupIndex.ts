import { getHillFormula } from '../chemistry/getHillFormula';
import { getSymbolTable } from '../chemistry/getSymbolTable';
import { parseAtoms } from '../chemistry/parsing/parseAtoms';
import type { AtomCounts } from '../chemistry/types';
import { getNameKey } from './nameKeys';
import type { Catalog, Substance } from './types';

interface LookupIndex {
  byId: Map<string, Substance>;
  byNameKey: Map<string, Substance>;
  byHillFormula: Map<string, Substance[]>;
}

const indexes = new WeakMap<Catalog, LookupIndex>();

function buildLookupIndex(catalog: Catalog): LookupIndex {
  const index: LookupIndex = { byId: new Map(), byNameKey: new Map(), byHillFormula: new Map() };
  const addName = (name: string, substance: Substance): void => {
    const key = getNameKey(name);
    index.byNameKey.set(key, index.byNameKey.get(key) ?? substance);
  };
  for (const substance of catalog.substances) {
    const atomCounts: AtomCounts = {};
    for (const { type, count } of parseAtoms(substance.formula, 0, getSymbolTable(catalog))) {
      atomCounts[type.symbol] = (atomCounts[type.symbol] ?? 0) + Number(count);
    }
    const hillFormula = getHillFormula(atomCounts);
    index.byHillFormula.set(hillFormula, [
      ...(index.byHillFormula.get(hillFormula) ?? []),
      substance,
    ]);
    index.byId.set(substance.id, substance);
    addName(substance.name, substance);
  }
  for (const substance of catalog.substances) {
    substance.synonyms.forEach(synonym => addName(synonym, substance));
  }
  return index;
}

export function getLookupIndex(catalog: Catalog): LookupIndex {
  const index = indexes.get(catalog) ?? buildLookupIndex(catalog);
  indexes.set(catalog, index);
  return index;
}
