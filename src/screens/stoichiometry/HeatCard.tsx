import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { selectSolution } from '../../store/stoichiometrySelectors';
import { describeHeat, describeMissingHeat } from '../../utils/format/stoichiometry/describeHeat';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SPACING } from '../theme';

/** The heat of reaction for the amounts that react. */
export function HeatCard(): ReactElement | null {
  const solution = useAppSelector(selectSolution);
  const sigFigs = useAppSelector(selectSigFigs);
  if (!solution) {
    return null;
  }
  const heat = describeHeat(solution, sigFigs);
  if (!heat) {
    return (
      <AppText variant="caption" color="textSecondary" style={styles.missingNote}>
        {describeMissingHeat(solution)}
      </AppText>
    );
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${heat.name}: ${heat.heatText}`}
        style={styles.line}
      >
        <AppText variant="bodyMedium">{heat.name}</AppText>
        <AppText variant="heading">{heat.heatText}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {`${heat.equationText}\nΔH° = ${heat.molarEnthalpyText} at 25 °C\nΔH = ${heat.enthalpyText} for these amounts`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  missingNote: { paddingHorizontal: SPACING.xs },
});
