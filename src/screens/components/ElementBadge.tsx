import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ElementCategory } from '../../utils/catalog/types';
import { CATEGORY_COLORS, FONTS, RADII, useScheme } from '../theme';
import { AppText } from './AppText';

interface ElementBadgeProps {
  symbol: string;
  category: ElementCategory;
}

export function ElementBadge({ symbol, category }: ElementBadgeProps): ReactElement {
  const backgroundColor = CATEGORY_COLORS[useScheme()][category];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="label" style={styles.symbol}>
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
