import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { CONTROL_HEIGHT, SPACING } from '../theme';

interface EquationRowProps {
  caption: string;
  /** The words that children show. */
  spokenText: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An example or a suggestion, which goes into the field when tapped. */
export function EquationRow({
  caption,
  spokenText,
  onPress,
  style,
  children,
}: EquationRowProps): ReactElement {
  return (
    <Touchable label={`${caption}: ${spokenText}`} onPress={onPress} style={[styles.row, style]}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {children}
      </View>
      <Icon name="arrow-top-left" size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
