import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { SPACING } from '../theme';

interface SettingRowProps {
  title: string;
  description: string;
  /** Gives the control a line of its own, at the full width. */
  isStacked?: boolean;
  children: ReactNode;
}

export function SettingRow({
  title,
  description,
  isStacked = false,
  children,
}: SettingRowProps): ReactElement {
  return (
    <View style={[styles.row, !isStacked && styles.inlineRow]}>
      <View style={!isStacked && styles.inlineTexts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
});
