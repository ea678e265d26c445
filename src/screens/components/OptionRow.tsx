import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.texts}>
        <AppText variant="strong" color={isSelected ? 'accent' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected ? <Icon name="check-circle" color="accent" /> : <Icon name="circle-outline" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedRow: { backgroundColor: colors.accentSurface },
  texts: { flex: 1 },
}));
