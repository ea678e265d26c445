import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectTemperatureUnit } from '../../../store/settingsSlice';
import { getPhaseRanges, ROOM_TEMPERATURE_C } from '../../../utils/catalog/getPhaseRanges';
import type { PhysicalProperties } from '../../../utils/catalog/types';
import { formatTemperature } from '../../../utils/format/formatTemperature';
import { STATE_LABELS } from '../../../utils/format/physicalLabels';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RADII, SPACING, STATE_COLORS, useScheme } from '../../theme';

const PHASE_LABELS = { ...STATE_LABELS, decomposed: 'Decomposes' };
/** The outer bands are unbounded: this far from the transition, the marker is halfway along. */
const OUTER_BAND_SCALE_K = 100;
/** The share of an outer band that keeps the marker's label inside the card. */
const OUTER_BAND_REACH = 0.75;
const MARKER_WIDTH = 100;
/** The bands have fixed widths. The tiles above show the same values at any text size. */
const MAX_TEXT_SCALE = 1.15;

/** Room temperature's position, in bands from the cold end. */
function getMarkerPosition(transitionsC: number[]): number {
  const firstC = transitionsC[0];
  const lastC = transitionsC[transitionsC.length - 1];
  const compress = (distanceK: number): number =>
    (OUTER_BAND_REACH * distanceK) / (distanceK + OUTER_BAND_SCALE_K);
  if (ROOM_TEMPERATURE_C <= firstC) {
    return 1 - compress(firstC - ROOM_TEMPERATURE_C);
  }
  return ROOM_TEMPERATURE_C >= lastC
    ? transitionsC.length + compress(ROOM_TEMPERATURE_C - lastC)
    : 1 + (ROOM_TEMPERATURE_C - firstC) / (lastC - firstC);
}

export function PhaseCard({ properties }: { properties: PhysicalProperties }): ReactElement | null {
  const stateColors = STATE_COLORS[useScheme()];
  const unit = useAppSelector(selectTemperatureUnit);
  const ranges = getPhaseRanges(properties);
  if (!ranges) {
    return null;
  }
  const { phases, transitionsC } = ranges;
  const bandPercent = 100 / phases.length;
  const transitions = transitionsC.map(celsius => formatTemperature(celsius, unit));
  const description = phases
    .map((phase, index) =>
      index === 0
        ? `${PHASE_LABELS[phase]} below ${transitions[0]}`
        : `${PHASE_LABELS[phase].toLowerCase()} above ${transitions[index - 1]}`,
    )
    .join(', ');

  return (
    <Card title="State by temperature">
      <View accessible role="img" aria-label={description}>
        <View
          style={[styles.marker, { left: `${getMarkerPosition(transitionsC) * bandPercent}%` }]}
        >
          <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {formatTemperature(ROOM_TEMPERATURE_C, unit)}
          </AppText>
          <View style={styles.pointer}>
            <Icon name="menu-down" color="text" size={24} />
          </View>
        </View>
        <View style={styles.bands}>
          {phases.map(phase => (
            <View
              key={phase}
              style={[
                styles.band,
                { backgroundColor: stateColors[phase === 'decomposed' ? 'unknown' : phase] },
              ]}
            >
              <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {PHASE_LABELS[phase]}
              </AppText>
            </View>
          ))}
        </View>
        <View style={[styles.transitions, { paddingHorizontal: `${bandPercent / 2}%` }]}>
          {transitions.map((text, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.transition}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_WIDTH, marginLeft: -MARKER_WIDTH / 2, alignItems: 'center' },
  pointer: { marginTop: -SPACING.sm, marginBottom: -SPACING.sm },
  bands: { flexDirection: 'row', gap: 2 },
  band: {
    flex: 1,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
  transitions: { flexDirection: 'row', marginTop: SPACING.xs },
  transition: { flex: 1, textAlign: 'center' },
});
