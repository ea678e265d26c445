import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ComponentDraft,
  ElementError,
} from '../../../utils/chemistry/composition/readCompositionForm';
import type { CompositionUnit } from '../../../utils/chemistry/composition/types';
import { ELEMENT_ERROR_MESSAGES } from '../../../utils/format/formatComposition';
import { AmountField } from '../../components/AmountField';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { getAmountError } from '../amounts/LiveAmountField';
import { useSettledMessage } from '../amounts/useSettledMessage';

const EXAMPLE_SYMBOLS = ['C', 'H', 'O', 'N', 'S', 'P', 'K', 'F'];

interface ComponentRowProps {
  rowIndex: number;
  row: ComponentDraft;
  unit: CompositionUnit;
  elementError: ElementError | null;
  onChange: (rowIndex: number, row: ComponentDraft) => void;
  onRemove: (rowIndex: number) => void;
}

/** The fields are narrow, so their errors span the row. */
export const ComponentRow = memo(function ComponentRow({
  rowIndex,
  row,
  unit,
  elementError,
  onChange,
  onRemove,
}: ComponentRowProps): ReactElement {
  const elementMessage = useSettledMessage(elementError && ELEMENT_ERROR_MESSAGES[elementError]);
  const amountMessage = useSettledMessage(getAmountError(row.amountText, unit));
  const rowNumber = rowIndex + 1;
  const isFirst = rowIndex === 0;
  const amountCaption = unit === '%' ? 'Percent by mass' : 'Mass';

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <TextField
          label={`Element ${rowNumber}`}
          caption={isFirst ? 'Element' : undefined}
          placeholder={`e.g. ${EXAMPLE_SYMBOLS[rowIndex % EXAMPLE_SYMBOLS.length]}`}
          autoCapitalize="words"
          value={row.elementText}
          onChangeText={elementText => onChange(rowIndex, { ...row, elementText })}
          isInvalid={elementMessage !== null}
          containerStyle={styles.element}
        />
        <AmountField
          label={`Amount of element ${rowNumber}`}
          caption={isFirst ? amountCaption : undefined}
          placeholder="Amount"
          unit={unit}
          value={row.amountText}
          onChangeText={amountText => onChange(rowIndex, { ...row, amountText })}
          isInvalid={amountMessage !== null}
          containerStyle={styles.amount}
        />
        <IconButton
          label={`Remove element ${rowNumber}`}
          icon="close"
          onPress={() => onRemove(rowIndex)}
          style={styles.remove}
        />
      </View>
      {elementMessage !== null && <FieldError message={elementMessage} />}
      {amountMessage !== null && <FieldError message={amountMessage} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  element: { flex: 2 },
  amount: { flex: 3 },
  remove: { minHeight: CONTROL_HEIGHT, marginHorizontal: -SPACING.sm },
});
