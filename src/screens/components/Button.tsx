import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  tonal: { background: 'accentSurface', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'errorSurface', foreground: 'error' },
  result: { background: 'resultAccent', foreground: 'onResultAccent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, when it differs from label. */
  title?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
}

export function Button({
  title,
  variant = 'primary',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant="strong" color={foreground} style={styles.title}>
        {title ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
