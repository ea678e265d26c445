import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** Shown at the end of the line; a string takes the title's style. */
  accessory?: ReactNode;
  color?: ColorName;
}

export function SectionTitle({
  title,
  accessory,
  color = 'textSecondary',
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="label" color={color}>
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
