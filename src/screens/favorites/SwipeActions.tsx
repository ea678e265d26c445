import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADII, SPACING, useColors } from '../theme';
import { EDIT_ACTIONS, FAVORITE_ACTIONS, type FavoriteAction } from './favoriteActions';

const BUTTON_WIDTH = 76;
const ACTIONS_WIDTH = EDIT_ACTIONS.length * (BUTTON_WIDTH + SPACING.sm);
/** The largest scale at which "Rename" fits its button. */
const MAX_LABEL_SCALE = 1.4;

const BUTTON_COLORS = {
  rename: { background: 'surfaceMuted', foreground: 'text' },
  delete: { background: 'error', foreground: 'onError' },
} as const;

interface SwipeActionsProps {
  /** From 0 while the row is closed to 1 when it is open. */
  progress: SharedValue<number>;
  /** A closed row has no buttons, so that focus cannot reach them behind the card. */
  isVisible: boolean;
  onPress: (action: FavoriteAction) => void;
}

export function SwipeActions({ progress, isVisible, onPress }: SwipeActionsProps): ReactElement {
  const colors = useColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
  }));

  return (
    <Animated.View style={[styles.actions, fadeStyle]}>
      {isVisible &&
        EDIT_ACTIONS.map(action => {
          const { label, icon } = FAVORITE_ACTIONS[action];
          const { background, foreground } = BUTTON_COLORS[action];
          return (
            <Touchable
              key={action}
              label={label}
              onPress={() => onPress(action)}
              style={[styles.button, { backgroundColor: colors[background] }]}
            >
              <Icon name={icon} color={foreground} />
              <AppText variant="label" color={foreground} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, width: ACTIONS_WIDTH },
  // Shifted into the card's own margin, so that the last button ends at the screen's margin.
  button: {
    left: -SPACING.sm,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
  },
});
