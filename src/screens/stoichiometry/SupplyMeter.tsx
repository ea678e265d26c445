import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SupplyDescription } from '../../utils/format/stoichiometry/describeSupply';
import { AppText } from '../components/AppText';
import { Badge, type BadgeTone } from '../components/Badge';
import { FractionBar } from '../components/FractionBar';
import { SPACING, useColors } from '../theme';

const STATUS_TONES: Record<SupplyDescription['status'], BadgeTone> = {
  Limiting: 'warning',
  'Exact proportions': 'accent',
  Excess: 'neutral',
  'Assumed in excess': 'neutral',
};

interface SupplyMeterProps {
  formula: string;
  supply: SupplyDescription;
}

/** How much of a reactant's supply the reaction uses. */
export function SupplyMeter({ formula, supply }: SupplyMeterProps): ReactElement {
  const colors = useColors();
  const { status, outcome, usage } = supply;

  const label = [`${formula}: ${status}`, outcome, usage?.text].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={label} style={styles.meter}>
      <View style={styles.line}>
        <Badge text={status} tone={STATUS_TONES[status]} />
        {usage && (
          <FractionBar
            fraction={usage.usedFraction}
            color={status === 'Limiting' ? colors.warning : colors.accent}
            style={styles.bar}
          />
        )}
        <AppText variant="label">{outcome}</AppText>
      </View>
      {usage && status === 'Excess' && (
        <AppText variant="caption" color="textSecondary">
          {usage.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  bar: { flexGrow: 1, flexBasis: SPACING.xxl },
});
