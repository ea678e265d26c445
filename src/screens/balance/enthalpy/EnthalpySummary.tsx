import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import type { ReactionEnthalpy } from '../../../utils/chemistry';
import {
  describeEnthalpy,
  describeGibbsEnergy,
  formatChange,
} from '../../../utils/format/formatEnthalpy';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { createThemedStyles, RADII, SPACING } from '../../theme';

export function EnthalpySummary({ reaction }: { reaction: ReactionEnthalpy }): ReactElement {
  const styles = useStyles();
  const sigFigs = useAppSelector(selectSigFigs);
  const { enthalpyKj, entropyJPerK, gibbsEnergyKj } = reaction;
  const { kind, explanation } = describeEnthalpy(enthalpyKj);
  const isExothermic = enthalpyKj < 0;

  return (
    <>
      <View>
        <View style={styles.headline}>
          <AppText variant="value">{`ΔH° = ${formatChange(enthalpyKj, sigFigs)} kJ`}</AppText>
          <View style={[styles.badge, isExothermic && styles.exothermicBadge]}>
            <AppText variant="label" color={isExothermic ? 'warning' : 'accent'}>
              {kind}
            </AppText>
          </View>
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

const useStyles = createThemedStyles(colors => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  exothermicBadge: { backgroundColor: colors.warningSurface },
}));
