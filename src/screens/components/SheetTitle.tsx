import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetTitleProps {
  title: string;
  onClose: () => void;
}

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
