import { parsePositiveNumber, type NumberError } from '../parseNumber';
import type { StoichiometryRow } from '../types';
import { convertToBaseUnit } from '../units';
import { getRowProperties, type FormRow } from './getRowProperties';
import {
  findAmountField,
  isFilled,
  listAmountFields,
  readQuantity,
  ROW_FIELD_NAMES,
  type FieldEntry,
  type RowFieldName,
} from './rowEntry';

export type RowError = { field: RowFieldName } & (
  | { kind: 'invalid_number'; cause: NumberError }
  | {
      kind:
        | 'ambiguous_volume'
        | 'no_volume_basis'
        | 'mass_too_large'
        | 'purity_with_concentration'
        | 'amount_given_twice';
    }
);

/** Returns null for a blank field too. */
export function findNumberError(field: FieldEntry): NumberError | null {
  const result = parsePositiveNumber(field.text, field.unit);
  return result.ok || !isFilled(field) ? null : result.error;
}

export function findRowErrors(row: FormRow): RowError[] {
  const { fields } = row.entry;
  const errors = ROW_FIELD_NAMES.flatMap<RowError>(field => {
    const cause = findNumberError(fields[field]);
    return cause ? { field, kind: 'invalid_number', cause } : [];
  });
  if (isFilled(fields.concentration) && isFilled(fields.purity)) {
    errors.push({ field: 'purity', kind: 'purity_with_concentration' });
  }
  if (listAmountFields(row.entry).length > 1) {
    errors.push({ field: 'amount', kind: 'amount_given_twice' });
  } else if (isFilled(fields.amount) && getRowProperties(row).isVolumeAmbiguous) {
    errors.push({ field: 'amount', kind: 'ambiguous_volume' });
  }
  return errors;
}

/** Requires a row for which findRowErrors returns nothing. */
export function readRow(row: FormRow): StoichiometryRow {
  const { side, coefficient, molarMass } = row.species;
  const { fields } = row.entry;
  const { state, catalogDensityGPerMl } = getRowProperties(row);
  const amountField = findAmountField(row.entry);
  const concentration = readQuantity(fields.concentration);

  return {
    side,
    coefficient,
    molarMass,
    state,
    amount: amountField ? readQuantity(fields[amountField]) : undefined,
    actualAmount: readQuantity(fields.actualAmount),
    solutionVolume:
      amountField === 'solutionVolume' ? undefined : readQuantity(fields.solutionVolume),
    sampleMass: amountField === 'sampleMass' ? undefined : readQuantity(fields.sampleMass),
    concentrationMolPerL: concentration && convertToBaseUnit(concentration),
    purityPercent: readQuantity(fields.purity)?.value,
    densityGPerMl: catalogDensityGPerMl ?? readQuantity(fields.density)?.value,
  };
}
