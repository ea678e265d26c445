import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The distance between a segment and the edge of its SegmentedControl. */
export const SEGMENT_INSET = 3;

interface SegmentProps extends Omit<TouchableProps, 'children' | 'style'> {
  isSelected: boolean;
  trailingIcon?: IconName;
}

export function Segment({
  isSelected,
  trailingIcon,
  ...touchableProps
}: SegmentProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable
      hitSlop={{ top: SEGMENT_INSET, bottom: SEGMENT_INSET }}
      style={[
        styles.segment,
        trailingIcon && styles.iconSegment,
        isSelected && styles.selectedSegment,
      ]}
      {...touchableProps}
    >
      <AppText variant="bodyMedium" color={color}>
        {touchableProps.label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * SEGMENT_INSET,
    marginVertical: SEGMENT_INSET,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - SEGMENT_INSET,
  },
  iconSegment: { paddingRight: 0 },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
}));
