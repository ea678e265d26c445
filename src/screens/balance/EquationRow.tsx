import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { CONTROL_HEIGHT, SPACING } from '../theme';
import { TypesetEquation } from './TypesetEquation';

interface EquationRowProps {
  caption: string;
  inputText: string;
  /** False shows inputText the way it would be typed. */
  isTypeset: boolean;
  onSelect: (inputText: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** An example or a suggestion, which is balanced when tapped. */
export function EquationRow({
  caption,
  inputText,
  isTypeset,
  onSelect,
  style,
}: EquationRowProps): ReactElement {
  return (
    <Touchable
      label={`${caption}: ${inputText}`}
      onPress={() => onSelect(inputText)}
      style={[styles.row, style]}
    >
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {isTypeset ? (
          <TypesetEquation inputText={inputText} />
        ) : (
          <AppText variant="bodyMedium">{inputText}</AppText>
        )}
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
