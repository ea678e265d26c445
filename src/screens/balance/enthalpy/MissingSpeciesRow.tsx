import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpeciesIdentity } from '../../../utils/catalog';
import type { MissingDataCause } from '../../../utils/chemistry/thermochemistry/getFormationValues';
import type { Species } from '../../../utils/chemistry/types';
import { describeMissingData } from '../../../utils/format/formatEnthalpy';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';

interface MissingSpeciesRowProps {
  species: Species & SpeciesIdentity;
  cause: MissingDataCause;
  onChoose: () => void;
}

export function MissingSpeciesRow({
  species,
  cause,
  onChoose,
}: MissingSpeciesRowProps): ReactElement {
  const { formula, stateLabel, substance, candidates } = species;
  const explanation = describeMissingData(cause, candidates.length);
  const isPureSubstance = cause.reason !== 'ion' && cause.reason !== 'aqueous';
  const hasOtherCandidates = candidates.some(candidate => candidate !== substance);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${formula}${stateLabel}: ${explanation}`}
        style={styles.texts}
      >
        <AppText variant="bodyMedium">
          {typesetFormula(formula)}
          <AppText color="textSecondary">
            {substance ? `${stateLabel} · ${substance.name}` : stateLabel}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      {hasOtherCandidates && isPureSubstance && (
        <Button
          label={`Choose which ${formula}`}
          title="Choose"
          variant="tonal"
          onPress={onChoose}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  button: { minHeight: TOUCH_TARGET_SIZE },
});
