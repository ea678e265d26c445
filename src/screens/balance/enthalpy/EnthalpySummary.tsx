import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import type { ReactionEnthalpy } from '../../../utils/chemistry';
import {
  describeEnthalpy,
  describeGibbsEnergy,
  formatChange,
} from '../../../utils/format/formatEnthalpy';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DetailRow } from '../../components/DetailRow';
import { SPACING } from '../../theme';

export function EnthalpySummary({ reaction }: { reaction: ReactionEnthalpy }): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const { enthalpyKj, entropyJPerK, gibbsEnergyKj } = reaction;
  const { kind, explanation } = describeEnthalpy(enthalpyKj);

  return (
    <>
      <View>
        <View style={styles.headline}>
          <AppText variant="value">{`ΔH° = ${formatChange(enthalpyKj, sigFigs)} kJ`}</AppText>
          <Badge text={kind} tone={enthalpyKj < 0 ? 'warning' : 'accent'} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      {entropyJPerK !== null && gibbsEnergyKj !== null && (
        <View>
          <DetailRow name="Entropy, ΔS°" value={`${formatChange(entropyJPerK, sigFigs)} J/K`} />
          <DetailRow
            name="Gibbs energy, ΔG°"
            value={`${formatChange(gibbsEnergyKj, sigFigs)} kJ`}
          />
          <AppText variant="caption" color="textSecondary">
            {describeGibbsEnergy(gibbsEnergyKj)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
