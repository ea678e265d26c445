import type { SymbolTable } from './getSymbolTable';
import { isMetal } from './isMetal';
import type { Species } from './types';

export interface IonPair {
  cation: string;
  /** Water counts as both a hydroxide and an oxide. */
  anions: string[];
}

const ACID = /^H\d?(?:F|Cl|Br|I|S|CN|SCN|C2H3O2|C2O4|(?:[BCNPS]|Cl|Br|I|As|Se|Si|Cr|Mn)\d?O\d?)$/;

/** Splits a salt, acid or base as it is conventionally written. Null for anything else. */
export function splitIons({ formula }: Species, symbolTable: SymbolTable): IonPair | null {
  if (formula === 'H2O' || formula === 'HOH') {
    return { cation: 'H', anions: ['OH', 'O'] };
  }
  const carboxylate = /^\(?([CH\d]+COO)(?:\)\d)?([A-Z][a-z]?)$/.exec(formula);
  const salt = /^(?:\(?(NH4)\)?|([A-Z][a-z]?))\d*(?:\((\w+)\)\d*|([A-Z][a-z]?)\d*|(\w+))$/.exec(
    formula,
  );
  const cation = carboxylate?.[2] ?? salt?.[1] ?? salt?.[2];
  const anion = carboxylate?.[1] ?? salt?.slice(3).join('');
  if (!cation || !anion) {
    return null;
  }
  const element = symbolTable.get(cation)?.element;
  const isIonic = cation === 'H' ? carboxylate || ACID.test(formula) : !element || isMetal(element);
  return isIonic ? { cation, anions: [anion] } : null;
}
