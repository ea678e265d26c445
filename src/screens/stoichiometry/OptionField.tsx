import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNumberError } from '../../utils/chemistry/stoichiometry/form/readRow';
import type { FieldEntry } from '../../utils/chemistry/stoichiometry/form/rowEntry';
import { formatNumberError } from '../../utils/format/formatNumberError';
import { AmountField } from '../components/AmountField';
import { AppText } from '../components/AppText';
import { SPACING } from '../theme';

interface OptionFieldProps {
  name: string;
  hint: string;
  entry: FieldEntry;
  units?: readonly string[];
  placeholder?: string;
  /** A problem that arises from the other fields. */
  conflictMessage?: string;
  onChangeText: (text: string) => void;
  onChangeUnit?: (unit: string) => void;
}

/** An optional number. Its error waits until the user leaves it, since "1e" is on the way to "1e3". */
export function OptionField(props: OptionFieldProps): ReactElement {
  const { name, hint, entry, conflictMessage, ...fieldProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const error = isFocused ? null : findNumberError(entry);

  return (
    <View style={styles.container}>
      <AmountField
        label={name}
        caption={name}
        accessibilityHint={hint}
        variant="inset"
        value={entry.text}
        unit={entry.unit}
        errorMessage={error ? formatNumberError(error) : conflictMessage}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...fieldProps}
      />
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs, paddingBottom: SPACING.xs } });
