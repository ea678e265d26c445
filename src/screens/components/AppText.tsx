import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles, TYPOGRAPHY, type ColorName, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for figures in columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      style={[variantStyles[variant], isTabular && styles.tabular, colorStyles[color], style]}
      {...textProps}
    />
  );
}

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
