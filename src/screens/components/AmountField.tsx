import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { createThemedStyles, SPACING } from '../theme';
import { AppText } from './AppText';
import { SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** The decimal pads have no exponent or minus key; these keyboards show digits and have both. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface AmountFieldProps<Unit extends string> extends Omit<TextFieldProps, 'trailing'> {
  unit: Unit;
  /** With onChangeUnit, makes the unit a picker. Without them it is fixed text. */
  units?: readonly Unit[];
  onChangeUnit?: (unit: Unit) => void;
  /** The accessible name of the unit picker; "Unit for <label>" by default. */
  unitLabel?: string;
}

/** A number with its unit. Read its text with parsePositiveNumber or parseSignedNumber. */
export function AmountField<Unit extends string>({
  unit,
  units,
  onChangeUnit,
  unitLabel,
  ...textFieldProps
}: AmountFieldProps<Unit>): ReactElement {
  const styles = useStyles();
  const unitControl =
    units && onChangeUnit ? (
      <>
        <View style={styles.separator} />
        <SelectField
          variant="unit"
          label={unitLabel ?? `Unit for ${textFieldProps.label}`}
          title="Unit"
          options={units.map(value => ({ value, label: value }))}
          value={unit}
          onChange={onChangeUnit}
        />
      </>
    ) : (
      <AppText color="textSecondary" style={styles.fixedUnit}>
        {unit}
      </AppText>
    );

  return (
    <TextField
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="done"
      trailing={unitControl}
      {...textFieldProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  separator: { width: 1, height: 20, marginRight: SPACING.xs, backgroundColor: colors.border },
  fixedUnit: { paddingRight: SPACING.md },
}));
