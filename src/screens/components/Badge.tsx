import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  accent: { color: 'accent', background: 'accentSurface' },
  warning: { color: 'warning', background: 'warningSurface' },
  neutral: { color: 'textSecondary', background: 'surfaceMuted' },
  result: { color: 'resultAccent', background: 'resultControl' },
} satisfies Record<string, { color: ColorName; background: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  text: string;
  tone: BadgeTone;
  icon?: IconName;
}

/** A short status, such as "Balanced" or "Limiting". */
export function Badge({ text, tone, icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.badge, icon && styles.iconBadge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  iconBadge: { paddingLeft: SPACING.sm },
  text: { flexShrink: 1 },
});
