import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { formatReferenceValue, formatSuperscript } from '../../../utils/format/formatNumber';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createThemedStyles, RADII, SPACING } from '../../theme';

export function IsotopeCard({ element }: { element: Element }): ReactElement {
  const styles = useStyles();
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
        const abundanceText = `${formatReferenceValue(abundancePercent)} %`;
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
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${abundancePercent}%` }]} />
            </View>
            <AppText isTabular style={styles.abundance}>
              {abundanceText}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  isotope: { minWidth: 48 },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: { minWidth: 2, height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  abundance: { minWidth: 80, textAlign: 'right' },
}));
