import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { EquationText } from '../components/EquationText';
import { IconButton } from '../components/IconButton';
import { useOpenTab } from '../components/useAppNavigation';
import { createThemedStyles, RADII, SPACING } from '../theme';

export function EquationBanner({ equation }: { equation: BalancedEquation }): ReactElement {
  const styles = useStyles();
  const openTab = useOpenTab();
  return (
    <View style={styles.banner}>
      <View style={styles.equation}>
        <EquationText species={equation.species} variant="heading" surface="result" />
      </View>
      <IconButton
        label="Change equation"
        icon="pencil-outline"
        iconSize={20}
        color="resultSecondary"
        onPress={() => openTab('Balance')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.result,
    backgroundColor: colors.resultSurface,
  },
  equation: { flex: 1, paddingVertical: SPACING.md },
}));
