import type { PhysicalState } from '../../../catalog/types';
import { parsePositiveNumber } from '../parseNumber';
import type { RowUnit } from '../types';
import type { AmountUnit, ConcentrationUnit, MassUnit, Quantity, VolumeUnit } from '../units';

export type KnownState = Exclude<PhysicalState, 'unknown'>;

/** A number as typed, with the unit beside it. */
export interface FieldEntry<Unit extends string = string> {
  text: string;
  unit: Unit;
}

interface RowFields {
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

const AMOUNT_FIELD_NAMES = ['amount', 'solutionVolume', 'sampleMass'] as const;

type AmountFieldName = (typeof AMOUNT_FIELD_NAMES)[number];

export function isFilled(field: FieldEntry): boolean {
  return field.text.trim() !== '';
}

/** Returns undefined for a blank or invalid field. */
export function readQuantity<Unit extends string>({
  text,
  unit,
}: FieldEntry<Unit>): Quantity<Unit> | undefined {
  const result = parsePositiveNumber(text, unit);
  return result.ok ? { value: result.value, unit } : undefined;
}

/**
 * The fields that say how much of the substance there is. A solution's volume does once its
 * concentration is known, and a sample's mass once its purity is.
 */
export function listAmountFields({ fields }: RowEntry): AmountFieldName[] {
  const isComplete: Record<AmountFieldName, boolean> = {
    amount: isFilled(fields.amount),
    solutionVolume: isFilled(fields.solutionVolume) && isFilled(fields.concentration),
    sampleMass: isFilled(fields.sampleMass) && isFilled(fields.purity),
  };
  return AMOUNT_FIELD_NAMES.filter(name => isComplete[name]);
}

export function findAmountField(entry: RowEntry): AmountFieldName | null {
  return listAmountFields(entry)[0] ?? null;
}
