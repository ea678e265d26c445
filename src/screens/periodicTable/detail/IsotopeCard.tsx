import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { formatReferenceValue, formatSuperscript } from '../../../utils/format/formatNumber';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FractionBar } from '../../components/FractionBar';
import { SPACING, useColors } from '../../theme';

export function IsotopeCard({ element }: { element: Element }): ReactElement {
  const colors = useColors();
  const { name, symbol, naturalIsotopes } = element;

  if (naturalIsotopes.length === 0) {
    return (
      <Card title="Natural isotopes">
        <AppText>{`${name} is radioactive, and is synthetic or occurs only in traces.`}</AppText>
      </Card>
    );
  }

  return (
    <Card title="Natural isotopes" titleAccessory="Abundance">
      {naturalIsotopes.map(({ massNumber, abundancePercent }) => {
        const abundanceText = `${formatReferenceValue(abundancePercent)}%`;
        return (
          <View
            key={massNumber}
            accessible
            role="group"
            aria-label={`${name}-${massNumber}: ${abundanceText}`}
            style={styles.row}
          >
            <AppText variant="bodyMedium" style={styles.isotope}>
              {formatSuperscript(massNumber) + symbol}
            </AppText>
            <FractionBar
              fraction={abundancePercent / 100}
              color={colors.accent}
              style={styles.bar}
            />
            <AppText isTabular style={styles.abundance}>
              {abundanceText}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  isotope: { minWidth: 48 },
  bar: { flex: 1 },
  abundance: { minWidth: 80, textAlign: 'right' },
});
