import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { icon: 'alert-circle-outline', color: 'error', background: 'errorSurface' },
  warning: { icon: 'alert-outline', color: 'warning', background: 'warningSurface' },
  success: { icon: 'check-circle-outline', color: 'accent', background: 'accentSurface' },
  info: { icon: 'information-outline', color: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { icon: IconName; color: ColorName; background: ColorName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** An inline message. An error or a warning is announced to screen readers. */
export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { icon, color, background } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? title : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText role={isAlert ? 'alert' : undefined} variant="strong">
          {title}
        </AppText>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADII.card },
  content: { flex: 1, gap: SPACING.xs },
});
