import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { AppText } from '../../components/AppText';
import { CardListItem } from '../../components/CardListItem';
import { ElementBadge } from '../../components/ElementBadge';
import { FractionBar } from '../../components/FractionBar';
import { Touchable } from '../../components/Touchable';
import { COLORS, SPACING, TOUCH_TARGET_SIZE, useScheme } from '../../theme';
import type { Cell, HeatCell } from '../coloring/types';

interface ElementRowProps {
  cell: Cell | HeatCell;
  /** A ranking row has a bar; a search result has the atomic number. */
  variant: 'ranking' | 'result';
  isFirst: boolean;
  isLast: boolean;
  onSelect: (element: Element) => void;
}

export const ElementRow = memo(function ElementRow({
  cell,
  variant,
  isFirst,
  isLast,
  onSelect,
}: ElementRowProps): ReactElement {
  const { element, backgroundColor, textColor } = cell;
  // The highest heat colors are too dark to show on the dark theme's track.
  const barColor = useScheme() === 'dark' ? COLORS.dark.accent : backgroundColor;
  const isRanking = variant === 'ranking';
  const detail = isRanking ? cell.description : `No. ${element.atomicNumber}`;

  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={`${element.symbol}, ${element.name}, ${detail}`}
        onPress={() => onSelect(element)}
        style={styles.row}
      >
        <ElementBadge
          symbol={element.symbol}
          backgroundColor={backgroundColor}
          textColor={textColor}
        />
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
            <FractionBar fraction={cell.fraction} color={barColor} />
          )}
        </View>
      </Touchable>
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1, gap: 3 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
