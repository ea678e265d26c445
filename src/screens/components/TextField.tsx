import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  FONTS,
  RADII,
  SPACING,
  useColors,
  useScheme,
} from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Visible text above the field. */
  caption?: string;
  errorMessage?: string | null;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  /** The inset variant is for a field inside a card or a sheet. */
  variant?: 'raised' | 'inset';
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Autocorrect and capitalization are off by default, because they change formulas. */
export function TextField({
  label,
  caption,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  variant = 'raised',
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const trackFocusedField = useContext(FocusedFieldContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      {caption !== undefined && (
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      )}
      <View
        ref={boxRef}
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // On iOS this tints the cursor; on Android it would be an opaque highlight.
          selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            trackFocusedField(boxRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            trackFocusedField(null);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  raised: { minHeight: CONTROL_HEIGHT, borderRadius: RADII.card, backgroundColor: colors.surface },
  inset: { minHeight: 47, borderRadius: RADII.control, backgroundColor: colors.background },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  leading: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
  // The box's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
