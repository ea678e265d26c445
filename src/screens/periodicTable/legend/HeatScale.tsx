import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { HEAT_SCALE_COLORS, SPACING } from '../../theme';
import type { HeatLegend } from '../coloring/types';
import { Swatch } from './Swatch';

const BAR_HEIGHT = 12;

export function HeatScale({ legend }: { legend: HeatLegend }): ReactElement {
  const gradientId = useId();
  const { title, unit, ranking, missingColor, missingCount } = legend;
  const maximumText = ranking[0].valueText;
  const minimumText = ranking[ranking.length - 1].valueText;

  return (
    <View style={styles.scale}>
      <SectionTitle title={title} accessory={unit} />
      <View
        accessible
        role="img"
        aria-label={`Color scale from ${minimumText} to ${maximumText} ${unit}`}
        style={styles.scale}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {HEAT_SCALE_COLORS.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (HEAT_SCALE_COLORS.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.labels}>
          <AppText variant="label">{minimumText}</AppText>
          {missingCount > 0 && (
            <View style={styles.missing}>
              <Swatch color={missingColor} size={12} />
              <AppText variant="caption" color="textSecondary">
                No value
              </AppText>
            </View>
          )}
          <AppText variant="label">{maximumText}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    marginTop: -SPACING.xs,
  },
  missing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
