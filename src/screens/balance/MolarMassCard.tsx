import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { formatSignificant } from '../../utils/format/formatNumber';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { FormulaText } from '../components/FormulaText';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme';

export function MolarMassCard({ equation }: { equation: BalancedEquation }): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  return (
    <Card
      title="Molar masses"
      titleAccessory={
        <AppText variant="label" color="textSecondary">
          g/mol
        </AppText>
      }
      style={styles.card}
    >
      {equation.species
        .filter(({ molarMass }) => molarMass > 0)
        .map((species, index) => (
          <View key={index} style={styles.row}>
            <FormulaText formula={species.formula} variant="bodyMedium" style={styles.formula} />
            <AppText variant="bodyMedium" isTabular>
              {formatSignificant(species.molarMass, sigFigs)}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  formula: { flex: 1 },
});
