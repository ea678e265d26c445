import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalog } from '../../store/hooks';
import { getAtomBalance, getSymbolTable } from '../../utils/chemistry';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { formatConservedLabel, formatConservedTotal } from '../../utils/format/formatBalanceResult';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { ElementBadge } from '../components/ElementBadge';
import { Icon } from '../components/Icon';
import { CATEGORY_COLORS, SPACING, useScheme } from '../theme';
import { BalancingSteps } from './BalancingSteps';

const CHECK_SIZE = 20;
const DIGIT_WIDTH = 9;
const MIN_COLUMN_DIGITS = 4.5;
const MAX_COLUMN_WIDTH = 88;

export function AtomCheckCard({ equation }: { equation: BalancedEquation }): ReactElement {
  const symbolTable = getSymbolTable(useCatalog());
  const categoryColors = CATEGORY_COLORS[useScheme()];
  const { fontScale } = useWindowDimensions();
  const rows = getAtomBalance(equation.species).map(({ label, reactantTotal, productTotal }) => ({
    label,
    totals: [reactantTotal, productTotal].map(total => formatConservedTotal(label, total)),
  }));
  const digitCount = Math.max(MIN_COLUMN_DIGITS, ...rows.map(({ totals }) => totals[0].length));
  const columnStyle = [
    styles.column,
    { minWidth: Math.min(digitCount * DIGIT_WIDTH * fontScale, MAX_COLUMN_WIDTH) },
  ];

  return (
    <Card
      title="Atom check"
      titleAccessory={
        <View aria-hidden style={[styles.row, styles.headings]}>
          {['Left', 'Right'].map(heading => (
            <AppText key={heading} variant="label" color="textSecondary" style={columnStyle}>
              {heading}
            </AppText>
          ))}
        </View>
      }
      style={styles.card}
    >
      {rows.map(({ label, totals }) => {
        const atomType = symbolTable.get(label);
        const name = atomType?.name ?? formatConservedLabel(label);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${name}: ${totals[0]} left, ${totals[1]} right`}
            style={styles.row}
          >
            <ElementBadge
              symbol={atomType?.symbol ?? '±'}
              backgroundColor={categoryColors[atomType?.element.category ?? 'unknown']}
            />
            <AppText numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {totals.map((total, index) => (
              <AppText key={index} variant="bodyMedium" isTabular style={columnStyle}>
                {total}
              </AppText>
            ))}
            <Icon name="check" color="accent" size={CHECK_SIZE} />
          </View>
        );
      })}
      <View style={styles.footer}>
        <Divider />
        <BalancingSteps equation={equation} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headings: { paddingRight: CHECK_SIZE + SPACING.sm },
  name: { flex: 1, marginLeft: 2 },
  column: { flexShrink: 1, textAlign: 'right' },
  footer: { marginTop: 6 },
});
