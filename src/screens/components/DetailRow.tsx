import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  name: string;
  value: string;
}

/** A name and its value on one line, or on two when they do not fit. */
export function DetailRow({ name, value }: DetailRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`} style={styles.row}>
      <AppText color="textSecondary">{name}</AppText>
      <AppText variant="bodyMedium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  value: { flexShrink: 1 },
});
