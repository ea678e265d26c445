import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectTemperatureUnit } from '../../../store/settingsSlice';
import { ROOM_TEMPERATURE_C } from '../../../utils/catalog/getPhaseRanges';
import type { PhysicalState, Substance } from '../../../utils/catalog/types';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { addBreakOpportunities } from '../../../utils/format/addBreakOpportunities';
import { MISSING_VALUE } from '../../../utils/format/formatNumber';
import { formatTemperature } from '../../../utils/format/formatTemperature';
import { STATE_LABELS } from '../../../utils/format/physicalLabels';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FormulaText } from '../../components/FormulaText';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../theme';
import { STATE_ICONS } from '../stateIcons';
import { useCopyText } from './useCopyText';

/** A longer name takes a smaller font, so that the values stay on the first screenful. */
const MAX_TITLE_LENGTH = 20;

interface IdentityCardProps {
  formula: ParsedFormula;
  substance: Substance | null;
  candidateCount: number;
}

function getCaption({ formula, substance, candidateCount }: IdentityCardProps): string {
  if (substance) {
    const casText = substance.casNumber && `CAS\u00a0${substance.casNumber}`;
    return [substance.synonyms[0], casText].filter(Boolean).join(' · ');
  }
  if (formula.charge !== 0) {
    return 'A charged particle has no physical data of its own.';
  }
  return candidateCount === 0
    ? 'Not in the catalog. The values below follow from the formula.'
    : 'The formula alone does not say which substance this is. The matches are listed below.';
}

function StateBadge({ state }: { state: PhysicalState }): ReactElement {
  const temperature = formatTemperature(ROOM_TEMPERATURE_C, useAppSelector(selectTemperatureUnit));
  return (
    <View style={styles.badge}>
      {state === 'unknown' ? (
        <Badge text={`State at ${temperature}: ${MISSING_VALUE}`} tone="result" />
      ) : (
        <Badge
          text={`${STATE_LABELS[state]} at ${temperature}`}
          tone="result"
          icon={STATE_ICONS[state]}
        />
      )}
    </View>
  );
}

export function IdentityCard(props: IdentityCardProps): ReactElement {
  const { formula, substance } = props;

  const copyText = useCopyText();

  return (
    <Card variant="result" style={styles.card}>
      {substance && (
        <AppText
          role="heading"
          aria-label={substance.name}
          variant={substance.name.length > MAX_TITLE_LENGTH ? 'value' : 'title'}
          color="resultText"
        >
          {addBreakOpportunities(substance.name)}
        </AppText>
      )}
      <View style={styles.formulaAndState}>
        <View style={styles.formulaRow}>
          <FormulaText
            formula={formula.formula}
            variant={substance ? 'value' : 'result'}
            color="resultAccent"
            style={styles.formula}
          />
          <IconButton
            label="Copy formula"
            icon="content-copy"
            iconSize={18}
            color="resultSecondary"
            onPress={() => copyText(formula.formula)}
          />
        </View>
        {substance && <StateBadge state={substance.stateAt25C} />}
      </View>
      <AppText variant="caption" color="resultSecondary">
        {getCaption(props)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  formulaAndState: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  formulaRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: { maxWidth: '100%', marginVertical: SPACING.sm },
  formula: { flexShrink: 1, minWidth: 0 },
});
