import { useId, useState, type ReactElement } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
  type TextVariant,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { OptionPicker, type SelectOption } from './OptionPicker';
import { Touchable } from './Touchable';

export type { SelectOption };

const TAG_HEIGHT = 24;

/** A chip stands alone, a unit ends a text field, and a tag annotates a row. */
const VARIANTS = {
  chip: { text: 'bodyMedium', color: 'text', hitSlop: 0 },
  unit: { text: 'strong', color: 'accent', hitSlop: 0 },
  tag: { text: 'label', color: 'textSecondary', hitSlop: (TOUCH_TARGET_SIZE - TAG_HEIGHT) / 2 },
} satisfies Record<string, { text: TextVariant; color: ColorName; hitSlop: number }>;

interface SelectFieldProps<Value extends string> {
  /** The accessible name of the trigger. */
  label: string;
  /** The title of the option sheet; label by default. */
  title?: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The trigger's text while value is null. */
  placeholder?: string;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string>({
  label,
  title = label,
  options,
  value,
  onChange,
  placeholder,
  variant = 'chip',
  style,
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const listId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const { text, color, hitSlop } = VARIANTS[variant];
  const valueText = options.find(option => option.value === value)?.label ?? placeholder;

  // The picker mounts only while open: it is slow to mount, and a screen can have two dozen fields.
  return (
    <>
      <Touchable
        role="combobox"
        label={label}
        aria-expanded={isOpen}
        aria-controls={listId}
        accessibilityValue={{ text: valueText }}
        hitSlop={hitSlop}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.trigger, styles[variant], style]}
      >
        <AppText variant={text} color={color} style={styles.text}>
          {valueText}
        </AppText>
        <Icon name="menu-down" color={color} size={18} />
      </Touchable>
      {isOpen && (
        <OptionPicker
          id={listId}
          onClose={() => setIsOpen(false)}
          {...{ title, options, value, onChange }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.result,
  },
  text: { flexShrink: 1 },
  chip: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unit: {
    justifyContent: 'flex-end',
    minWidth: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.xs,
    paddingRight: 6,
  },
  tag: {
    minHeight: TAG_HEIGHT,
    paddingLeft: 10,
    paddingRight: 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
