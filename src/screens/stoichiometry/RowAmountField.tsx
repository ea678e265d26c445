import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { rowTextChanged, rowUnitChanged } from '../../store/stoichiometrySlice';
import type { RowUnit } from '../../utils/chemistry/stoichiometry/types';
import { AmountField } from '../components/AmountField';
import { listAmountUnits, type RowModel } from './rowModel';

/** With less room than this beside the formula, the field takes a line of its own. */
const FIELD_WIDTH = 164;
const PARTICLE_FIELD_WIDTH = 230;

interface RowAmountFieldProps {
  row: RowModel;
  isInvalid: boolean;
  onSubmit: () => void;
}

export const RowAmountField = memo(function RowAmountField({
  row,
  isInvalid,
  onSubmit,
}: RowAmountFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const { species, entry, rowIndex } = row;
  const { amount } = entry.fields;
  const units: RowUnit[] = listAmountUnits(row, amount.unit);
  const minimumWidth = amount.unit === 'particles' ? PARTICLE_FIELD_WIDTH : FIELD_WIDTH;

  return (
    <AmountField
      label={`Amount of ${species.formula}`}
      unitLabel={`Unit of ${species.formula}`}
      placeholder="Amount"
      variant="inset"
      value={amount.text}
      unit={amount.unit}
      units={species.side === 'reactant' ? [...units, 'equiv'] : units}
      isInvalid={isInvalid}
      onChangeText={text => dispatch(rowTextChanged({ rowIndex, field: 'amount', text }))}
      onChangeUnit={unit => dispatch(rowUnitChanged({ rowIndex, field: 'amount', unit }))}
      onSubmitEditing={onSubmit}
      containerStyle={{ flexGrow: 1, flexShrink: 1, flexBasis: minimumWidth * fontScale }}
    />
  );
});
