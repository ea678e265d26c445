import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADII, useColors } from '../theme';
import { AppText } from './AppText';

interface ElementBadgeProps {
  symbol: string;
  backgroundColor: string;
  textColor?: string;
}

export function ElementBadge({
  symbol,
  backgroundColor,
  textColor,
}: ElementBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="label" style={[styles.symbol, { color: textColor ?? colors.text }]}>
        {symbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.badge,
  },
  symbol: { fontFamily: FONTS.semiBold },
});
