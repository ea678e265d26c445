import type { Catalog } from '../../../src/utils/catalog/types';
import { getHillFormula, parseFormula } from '../../../src/utils/chemistry';
import type { ParsedFormula } from '../../../src/utils/chemistry/types';

export interface AnalyzedFormula extends ParsedFormula {
  hillFormula: string;
}

/** Null unless the app's parser reads formula as a neutral species. */
export function analyzeFormula(formula: string, catalog: Catalog): AnalyzedFormula | null {
  const result = parseFormula(formula, catalog);
  return result.ok && result.formula.charge === 0
    ? { ...result.formula, hillFormula: getHillFormula(result.formula.atomCounts) }
    : null;
}

export function isOrganic({ atomCounts }: ParsedFormula): boolean {
  return 'C' in atomCounts && ('H' in atomCounts || 'D' in atomCounts);
}
