import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { SectionTitle } from './SectionTitle';

interface CardProps extends ViewProps {
  title?: string;
  titleAccessory?: ReactNode;
  /** The result variant is the dark card that holds a screen's answer. */
  variant?: 'plain' | 'result';
}

export function Card({
  title,
  titleAccessory,
  variant = 'plain',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles[variant], style]} {...viewProps}>
      {title !== undefined && (
        <SectionTitle
          title={title}
          accessory={titleAccessory}
          color={variant === 'result' ? 'resultSecondary' : 'textSecondary'}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plain: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  result: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.result,
    backgroundColor: colors.resultSurface,
  },
}));
