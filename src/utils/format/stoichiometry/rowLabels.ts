import type { RowError } from '../../chemistry/stoichiometry/form/readRow';
import {
  isFilled,
  ROW_FIELD_NAMES,
  type FieldEntry,
  type KnownState,
  type RowEntry,
  type RowFieldName,
} from '../../chemistry/stoichiometry/form/rowEntry';
import { MAX_MASS_G } from '../../chemistry/stoichiometry/units';
import { formatNumberError } from '../formatNumberError';
import { formatTypedQuantity } from '../formatQuantity';

export const FIELD_NAMES: Record<RowFieldName, string> = {
  amount: 'Amount',
  concentration: 'Concentration',
  solutionVolume: 'Solution volume',
  purity: 'Purity',
  sampleMass: 'Sample mass',
  density: 'Density',
  actualAmount: 'Isolated amount',
};

/** A solution need not be in water, as a Grignard reagent is not. */
export const ROW_STATE_NAMES: Record<KnownState, string> = {
  solid: 'solid',
  liquid: 'liquid',
  gas: 'gas',
  aqueous: 'solution',
};

export function formatFieldEntry(name: string, { text, unit }: FieldEntry): string {
  const typedText = text.trim();
  const unitText = unit === '%' ? unit : ` ${unit}`;
  return `${name} ${typedText}${typedText.endsWith(unit) ? '' : unitText}`;
}

/** "Purity 88.3%", for each option that is filled in. */
export function listOptionsInUse({ fields }: RowEntry): string[] {
  return ROW_FIELD_NAMES.filter(field => field !== 'amount' && isFilled(fields[field])).map(field =>
    formatFieldEntry(FIELD_NAMES[field], fields[field]),
  );
}

export function formatRowError(error: RowError, isSolution: boolean): string {
  switch (error.kind) {
    case 'invalid_number':
      return formatNumberError(error.cause);
    case 'ambiguous_volume':
      return 'Answer the question below.';
    case 'no_volume_basis':
      return isSolution
        ? 'A volume of solution needs a concentration.'
        : 'This volume needs a density. Add one in Options, or choose another unit.';
    case 'mass_too_large':
      return `This is more than ${formatTypedQuantity({ value: MAX_MASS_G, unit: 'g' })}. Enter a smaller amount.`;
    case 'amount_given_twice':
      return 'The solution volume or sample mass in Options gives an amount too. Clear one of them.';
    case 'purity_with_concentration':
      return 'Enter either a concentration or a purity, not both.';
  }
}
