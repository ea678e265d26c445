import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme';

interface LinkRowProps {
  title: string;
  description: string;
  onPress: () => void;
}

export function LinkRow({ title, description, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable label={`${title}, ${description}`} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  texts: { flex: 1 },
});
