import type { PhysicalState } from '../../../catalog/types';
import type { RowUnit } from '../types';
import type { AmountUnit, ConcentrationUnit, MassUnit, VolumeUnit } from '../units';

export type KnownState = Exclude<PhysicalState, 'unknown'>;

/** A number as typed, with the unit beside it. */
export interface FieldEntry<Unit extends string = string> {
  text: string;
  unit: Unit;
}

export interface RowFields {
  amount: FieldEntry<RowUnit>;
  concentration: FieldEntry<ConcentrationUnit>;
  solutionVolume: FieldEntry<VolumeUnit>;
  purity: FieldEntry<'%'>;
  sampleMass: FieldEntry<MassUnit>;
  density: FieldEntry<'g/mL'>;
  actualAmount: FieldEntry<AmountUnit>;
}

export type RowFieldName = keyof RowFields;

export interface RowEntry {
  /** Null until the user overrides the typed label or the catalog's state. */
  chosenState: KnownState | null;
  fields: RowFields;
}

export const EMPTY_ROW_ENTRY: RowEntry = {
  chosenState: null,
  fields: {
    amount: { text: '', unit: 'g' },
    concentration: { text: '', unit: 'mol/L' },
    solutionVolume: { text: '', unit: 'mL' },
    purity: { text: '', unit: '%' },
    sampleMass: { text: '', unit: 'g' },
    density: { text: '', unit: 'g/mL' },
    actualAmount: { text: '', unit: 'g' },
  },
};

export const ROW_FIELD_NAMES = Object.keys(EMPTY_ROW_ENTRY.fields) as RowFieldName[];

export function isFilled(field: FieldEntry): boolean {
  return field.text.trim() !== '';
}

/**
 * Returns the field that says how much of the substance there is, or null. A solution's volume does
 * once its concentration is known, and a sample's mass once its purity is.
 */
export function findAmountField({
  fields,
}: RowEntry): 'amount' | 'solutionVolume' | 'sampleMass' | null {
  if (isFilled(fields.amount)) {
    return 'amount';
  }
  if (isFilled(fields.solutionVolume) && isFilled(fields.concentration)) {
    return 'solutionVolume';
  }
  return isFilled(fields.sampleMass) && isFilled(fields.purity) ? 'sampleMass' : null;
}
