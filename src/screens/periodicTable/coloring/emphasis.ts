import type { ViewStyle } from 'react-native';
import type { Colors } from '../../theme';
import type { CellColors } from './heatColors';

export type Emphasis = 'normal' | 'highlighted' | 'dimmed';

/** isHighlighted is undefined while nothing at all is highlighted. */
export function getEmphasis(isHighlighted: boolean | undefined): Emphasis {
  if (isHighlighted === undefined) {
    return 'normal';
  }
  return isHighlighted ? 'highlighted' : 'dimmed';
}

/** Dimming replaces the colors, because a lower opacity would take the text below 4.5:1. */
export function applyEmphasis(
  { backgroundColor, textColor }: CellColors,
  emphasis: Emphasis,
  colors: Colors,
): { boxStyle: ViewStyle; color: string } {
  if (emphasis === 'dimmed') {
    return { boxStyle: { backgroundColor: colors.surface }, color: colors.textSecondary };
  }
  const boxShadow = emphasis === 'highlighted' ? `inset 0 0 0 1px ${colors.text}` : undefined;
  return { boxStyle: { backgroundColor, boxShadow }, color: textColor };
}
