import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, when it differs from label. */
  title?: string;
  /** When given, the chip is one choice of several; otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ title, isSelected, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      <AppText variant="bodyMedium" color={isSelected ? 'onAccent' : 'text'}>
        {title ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.result,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
