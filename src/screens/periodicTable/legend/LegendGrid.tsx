import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import type { DiscreteLegend } from '../coloring/types';
import { Swatch } from './Swatch';

/** Lets the six rows of categories fit under the table on most phones. */
const ENTRY_HEIGHT = 39;
const HIT_SLOP = (TOUCH_TARGET_SIZE - ENTRY_HEIGHT) / 2;
const BORDER_WIDTH = 1.5;
/** With less room than this for each of two columns, there is one. */
const MIN_COLUMN_WIDTH = 132;
/** The largest scale at which one column fits at 320 pt. */
const MAX_WIDTH_SCALE = 2;

interface LegendGridProps {
  legend: DiscreteLegend;
  highlightedLabel: string | null;
  onHighlight: (label: string | null) => void;
}

export function LegendGrid({
  legend,
  highlightedLabel,
  onHighlight,
}: LegendGridProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const slotStyle = [
    styles.slot,
    { minWidth: MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) },
  ];

  return (
    <Card style={styles.card}>
      {legend.isTitleVisible && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {legend.title}
        </AppText>
      )}
      {legend.entries.map(({ label, color, elements }) => {
        const isHighlighted = label === highlightedLabel;
        return (
          <Touchable
            key={label}
            role="checkbox"
            label={`${label}, ${elements.length} elements`}
            aria-checked={isHighlighted}
            hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
            onPress={() => onHighlight(isHighlighted ? null : label)}
            style={[slotStyle, isHighlighted && styles.highlightedSlot]}
          >
            <Swatch color={color} size={16} />
            <AppText variant="label" color={isHighlighted ? 'accent' : 'text'} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="caption" color="textSecondary" isTabular>
              {elements.length}
            </AppText>
          </Touchable>
        );
      })}
      <View style={slotStyle}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {highlightedLabel === null ? 'Tap one to highlight' : 'Tap again to clear'}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  title: { width: '100%', paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  slot: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ENTRY_HEIGHT,
    paddingHorizontal: SPACING.sm - BORDER_WIDTH,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  highlightedSlot: { borderColor: colors.accent },
  label: { flex: 1 },
}));
