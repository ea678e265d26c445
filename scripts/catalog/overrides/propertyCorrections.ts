import type { DataSource, PhysicalState } from '../../../src/utils/catalog/types';

/** Holds no number: a correction selects, removes or qualifies a value that a source gives. */
export interface PropertyCorrection {
  /** The source to take the value from, or null to leave it out. */
  meltingPointSource?: DataSource | null;
  boilingPointSource?: DataSource | null;
  hasWrongDensity?: boolean;
  state?: PhysicalState;
  sublimes?: boolean;
  decomposesOn?: 'melting' | 'boiling';
}

interface CorrectionGroup {
  reason: string;
  correction: PropertyCorrection;
  /** The names are for the reader. */
  namesByCasNumber: Record<string, string>;
}

const CORRECTION_GROUPS: CorrectionGroup[] = [
  {
    reason: 'Exists only in solution',
    correction: {
      state: 'aqueous',
      meltingPointSource: null,
      boilingPointSource: null,
      hasWrongDensity: true,
    },
    namesByCasNumber: {
      '463-79-6': 'carbonic acid',
      '7782-99-2': 'sulfurous acid',
      '7782-77-6': 'nitrous acid',
      '7790-92-3': 'hypochlorous acid',
      '13898-47-0': 'chlorous acid',
      '7790-93-4': 'chloric acid',
      '1336-21-6': 'ammonium hydroxide',
      '3983-19-5': 'calcium hydrogen carbonate',
    },
  },
];

export const PROPERTY_CORRECTIONS = new Map(
  CORRECTION_GROUPS.flatMap(({ correction, namesByCasNumber }) =>
    Object.keys(namesByCasNumber).map(casNumber => [casNumber, correction] as const),
  ),
);
