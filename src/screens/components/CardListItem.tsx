import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A row of a virtualized list, which cannot be put inside a Card. The rows join into one card. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
}));
