import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import type { Coloring } from '../coloring/types';
import { HeatScale } from './HeatScale';
import { Swatch } from './Swatch';

interface LegendCardProps extends Pick<Coloring, 'legend'> {
  highlightedLabel: string | null;
  onHighlight: (label: string | null) => void;
}

export const LegendCard = memo(function LegendCard({
  legend,
  highlightedLabel,
  onHighlight,
}: LegendCardProps): ReactElement {
  const styles = useStyles();

  if (legend.kind === 'heat') {
    return (
      <Card>
        <HeatScale legend={legend} />
        {legend.note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {legend.note}
          </AppText>
        )}
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <SectionTitle title={legend.title} accessory="Tap to highlight" />
      </View>
      <View style={styles.entries}>
        {legend.entries.map(({ label, color, elements }) => {
          const isHighlighted = label === highlightedLabel;
          return (
            <Touchable
              key={label}
              role="checkbox"
              label={`${label}, ${elements.length} elements`}
              aria-checked={isHighlighted}
              onPress={() => onHighlight(isHighlighted ? null : label)}
              style={[styles.entry, isHighlighted && styles.highlightedEntry]}
            >
              <Swatch color={color} size={18} />
              <AppText
                variant="label"
                color={isHighlighted ? 'accent' : 'text'}
                style={styles.label}
              >
                {label}
              </AppText>
              <AppText variant="caption" color="textSecondary" isTabular>
                {elements.length}
              </AppText>
            </Touchable>
          );
        })}
        {/* Keeps an odd last entry as wide as the others. */}
        <View style={styles.filler} />
      </View>
    </Card>
  );
});

const column = { flexGrow: 1, flexBasis: '50%', minWidth: 136 } as const;

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, paddingHorizontal: 6, paddingBottom: 6 },
  title: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  entries: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
  },
  highlightedEntry: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
  filler: column,
}));
