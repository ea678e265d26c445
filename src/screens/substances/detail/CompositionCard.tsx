import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useCatalog } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import { computeMassComposition } from '../../../utils/chemistry/computeMassComposition';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { formatSignificant } from '../../../utils/format/formatNumber';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { CHART_COLORS, SPACING, useScheme } from '../../theme';
import { DonutChart } from './DonutChart';
import { useCopyText } from './useCopyText';

export function CompositionCard({ formula }: { formula: ParsedFormula }): ReactElement {
  const copyText = useCopyText();
  const chartColors = CHART_COLORS[useScheme()];
  const sigFigs = useAppSelector(selectSigFigs);
  const shares = computeMassComposition(formula, useCatalog()).map(
    ({ name, massPercent }, index) => {
      const value = `${formatSignificant(massPercent, sigFigs)}%`;
      const color = chartColors[index % chartColors.length];
      return { name, value, color, percent: massPercent, label: `${name}: ${value}` };
    },
  );

  return (
    <Card
      title="Composition by mass"
      titleAccessory={
        <IconButton
          label="Copy composition"
          icon="content-copy"
          iconSize={18}
          onPress={() => copyText(shares.map(share => share.label).join('\n'))}
          style={styles.copyButton}
        />
      }
    >
      <View style={styles.content}>
        <DonutChart slices={shares} />
        <View style={styles.legend}>
          {shares.map(({ name, value, color, label }) => (
            <View key={name} accessible role="group" aria-label={label} style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText style={styles.name}>{name}</AppText>
              <AppText variant="bodyMedium" isTabular>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  copyButton: { margin: -SPACING.md },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // The legend keeps its natural width, and so moves below the chart when the two do not fit.
  legend: { flexGrow: 1, maxWidth: '100%', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flexGrow: 1, flexShrink: 1 },
});
