import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme';
import type { Coloring } from '../coloring/types';
import { HeatScale } from './HeatScale';
import { Swatch } from './Swatch';

/** The legend beside the minimap. */
export function CompactLegend({ legend }: Pick<Coloring, 'legend'>): ReactElement {
  if (legend.kind === 'heat') {
    return <HeatScale legend={legend} />;
  }
  return (
    <View role="group" aria-label={`${legend.title} legend`} style={styles.entries}>
      {legend.entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <Swatch color={color} size={10} />
          <AppText variant="tab" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 3 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
