import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A last segment of another kind, such as a SelectField. */
  trailing?: ReactNode;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  trailing,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="bodyMedium" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    marginVertical: TRACK_PADDING,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
}));
