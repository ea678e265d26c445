import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} color="accent" size={34} />
      </View>
      <AppText role="heading" variant="value" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconBackground: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.result,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 288, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.md },
}));
