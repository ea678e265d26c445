import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, FONTS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import type { Cell, HeatCell } from '../coloring/types';

/** Keeps the bar of the lowest value visible. */
const MINIMUM_BAR_PERCENT = 6;

interface ElementRowProps {
  cell: Cell | HeatCell;
  /** A ranking row has a bar; a search result has the atomic number. */
  variant: 'ranking' | 'result';
  isFirst: boolean;
  isLast: boolean;
  onSelect: (element: Element) => void;
}

/** Consecutive rows join into one card. */
export const ElementRow = memo(function ElementRow({
  cell,
  variant,
  isFirst,
  isLast,
  onSelect,
}: ElementRowProps): ReactElement {
  const styles = useStyles();
  const { element, backgroundColor, textColor } = cell;
  const isRanking = variant === 'ranking';
  const detail = isRanking ? cell.description : `No. ${element.atomicNumber}`;

  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Touchable
        label={`${element.symbol}, ${element.name}, ${detail}`}
        onPress={() => onSelect(element)}
        style={styles.row}
      >
        <View style={[styles.badge, { backgroundColor }]}>
          <AppText variant="label" style={[styles.symbol, { color: textColor }]}>
            {element.symbol}
          </AppText>
        </View>
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText>{element.name}</AppText>
            <AppText
              variant={isRanking ? 'bodyMedium' : 'body'}
              color={isRanking ? 'text' : 'textSecondary'}
              isTabular
            >
              {isRanking ? cell.valueText : detail}
            </AppText>
          </View>
          {isRanking && 'fraction' in cell && (
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor,
                    width: `${MINIMUM_BAR_PERCENT + cell.fraction * (100 - MINIMUM_BAR_PERCENT)}%`,
                  },
                ]}
              />
            </View>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cardBottom: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  badge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
  symbol: { fontFamily: FONTS.semiBold },
  content: { flex: 1, gap: 3 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', borderRadius: RADII.pill },
}));
