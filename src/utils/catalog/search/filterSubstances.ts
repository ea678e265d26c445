import type { Phase, Substance } from '../types';

export type SubstanceFilter = 'all' | Phase | 'elements';

export function filterSubstances(substances: Substance[], filter: SubstanceFilter): Substance[] {
  switch (filter) {
    case 'all':
      return substances;
    case 'elements':
      return substances.filter(substance => substance.elementSymbol !== null);
    default:
      return substances.filter(substance => substance.stateAt25C === filter);
  }
}
