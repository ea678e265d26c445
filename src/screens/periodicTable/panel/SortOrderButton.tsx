import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';

interface SortOrderButtonProps {
  isAscending: boolean;
  onChange: (isAscending: boolean) => void;
}

export function SortOrderButton({ isAscending, onChange }: SortOrderButtonProps): ReactElement {
  const label = isAscending ? 'Lowest first' : 'Highest first';
  return (
    <Touchable
      label={label}
      accessibilityHint="Reverses the order"
      onPress={() => onChange(!isAscending)}
      style={styles.button}
    >
      <AppText variant="label" color="accent">
        {label}
      </AppText>
      <Icon name="swap-vertical" color="accent" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
