import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '../theme';

const BAR_HEIGHT = 6;

interface FractionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the figure stands beside it. The smallest fraction still shows as a dot. */
export function FractionBar({ fraction, color, style }: FractionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { minWidth: BAR_HEIGHT, maxWidth: '100%', height: BAR_HEIGHT, borderRadius: RADII.pill },
}));
