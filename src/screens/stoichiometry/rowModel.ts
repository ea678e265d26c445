import type { SpeciesIdentity } from '../../utils/catalog';
import type {
  FormRow,
  RowProperties,
} from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import type { KnownState } from '../../utils/chemistry/stoichiometry/form/rowEntry';
import {
  MASS_UNITS,
  MOLE_UNITS,
  VOLUME_UNITS,
  type AmountUnit,
} from '../../utils/chemistry/stoichiometry/units';
import { ROW_STATE_NAMES } from '../../utils/format/stoichiometry/rowLabels';

/** What the parts of one row share. */
export interface RowModel extends FormRow, RowProperties, SpeciesIdentity {
  rowIndex: number;
}

export const STATE_OPTIONS = (Object.keys(ROW_STATE_NAMES) as KnownState[]).map(value => ({
  value,
  label: ROW_STATE_NAMES[value],
}));

/** A selected volume unit stays listed after the row loses its density or concentration. */
export function listAmountUnits(row: RowModel, selectedUnit: string): AmountUnit[] {
  const volumeUnits = VOLUME_UNITS.filter(unit => row.canUseVolume || unit === selectedUnit);
  return [...MASS_UNITS, ...MOLE_UNITS, ...volumeUnits, 'particles'];
}
