import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName, type TextVariant } from '../theme';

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
  const colors = useColors();
  return (
    <Text
      style={[variantStyles[variant], isTabular && styles.tabular, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
