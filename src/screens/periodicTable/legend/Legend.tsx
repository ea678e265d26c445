import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../theme';
import { applyEmphasis, getEmphasis } from '../coloring/emphasis';
import type { Coloring } from '../coloring/types';
import { HeatScale } from './HeatScale';

const ENTRY_GAP = 6;

interface LegendProps extends Pick<Coloring, 'legend'> {
  highlightedLabel: string | null;
  onHighlight: (label: string | null) => void;
}

export const Legend = memo(function Legend({
  legend,
  highlightedLabel,
  onHighlight,
}: LegendProps): ReactElement {
  const colors = useColors();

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
    <View style={styles.legend}>
      <SectionTitle title={legend.title} accessory="Tap to highlight" />
      <View style={styles.entries}>
        {legend.entries.map(({ label, color: backgroundColor, elements }) => {
          const isHighlighted = label === highlightedLabel;
          const { boxStyle, color } = applyEmphasis(
            { backgroundColor, textColor: colors.text },
            getEmphasis(highlightedLabel === null ? undefined : isHighlighted),
            colors,
          );
          return (
            <Touchable
              key={label}
              role="checkbox"
              label={`${label}, ${elements.length} elements`}
              aria-checked={isHighlighted}
              onPress={() => onHighlight(isHighlighted ? null : label)}
              style={[styles.entry, boxStyle]}
            >
              <AppText variant="label" style={{ color }}>
                {label}
              </AppText>
              <AppText variant="caption" style={{ color }}>
                {elements.length}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm },
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: ENTRY_GAP },
  entry: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: ENTRY_GAP,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.badge,
  },
});
