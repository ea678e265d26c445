import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { rowTextChanged, rowUnitChanged } from '../../store/stoichiometrySlice';
import type { RowUnit } from '../../utils/chemistry/stoichiometry/types';
import { AmountField } from '../components/AmountField';
import { listAmountUnits, type RowModel } from './rowModel';

interface RowAmountFieldProps {
  row: RowModel;
  isInvalid: boolean;
  onSubmit: () => void;
}

export function RowAmountField({ row, isInvalid, onSubmit }: RowAmountFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { species, entry, rowIndex } = row;
  const { amount } = entry.fields;
  const units: RowUnit[] = listAmountUnits(row, amount.unit);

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
      containerStyle={[styles.field, amount.unit === 'particles' && styles.wideField]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 164 },
  wideField: { flexBasis: 230 },
});
