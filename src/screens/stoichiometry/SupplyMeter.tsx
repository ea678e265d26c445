import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SupplyDescription } from '../../utils/format/stoichiometry/describeSupply';
import { AppText } from '../components/AppText';
import { createThemedStyles, RADII, SPACING, useColors, type ColorName } from '../theme';

const STATUS_COLORS = {
  Limiting: { text: 'warning', badge: 'warningSurface', bar: 'warning' },
  'Exact proportions': { text: 'accent', badge: 'accentSurface', bar: 'accent' },
  Excess: { text: 'textSecondary', badge: 'surfaceMuted', bar: 'accent' },
  'Assumed in excess': { text: 'textSecondary', badge: 'surfaceMuted', bar: 'accent' },
} satisfies Record<SupplyDescription['status'], Record<string, ColorName>>;

interface SupplyMeterProps {
  formula: string;
  supply: SupplyDescription;
}

/** How much of a reactant's supply the reaction uses. */
export function SupplyMeter({ formula, supply }: SupplyMeterProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { status, outcome, usage } = supply;
  const palette = STATUS_COLORS[status];
  const label = [`${formula}: ${status}`, outcome, usage?.text].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={label} style={styles.meter}>
      <View style={styles.line}>
        <View style={[styles.badge, { backgroundColor: colors[palette.badge] }]}>
          <AppText variant="label" color={palette.text}>
            {status}
          </AppText>
        </View>
        {usage && (
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${100 * usage.usedFraction}%`, backgroundColor: colors[palette.bar] },
              ]}
            />
          </View>
        )}
        <AppText variant="label">{outcome}</AppText>
      </View>
      {usage && (
        <AppText variant="caption" color="textSecondary">
          {usage.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill },
  track: {
    flexGrow: 1,
    flexBasis: SPACING.xxl,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: '100%', borderRadius: RADII.pill },
}));
