import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../theme';
import { Segment, SEGMENT_INSET } from './Segment';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A last Segment that is not one of the options. */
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
      {options.map(option => (
        <Segment
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
