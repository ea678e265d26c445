import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, MAX_SHEET_WIDTH, RADII, SPACING } from '../theme';
import { FormScrollView } from './FormScrollView';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetTitle } from './SheetTitle';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface BottomSheetProps extends Omit<OverlayProps, 'onShown'> {
  /** Replaces the title and its Close button. Dragging it down closes the sheet. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { isVisible, title, onClose, onHidden } = props;

  // The overlay avoids only a keyboard that opens after it.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Overlay alignment="bottom" {...{ isVisible, title, onClose, onHidden }}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** Mounts on each opening, which resets the drag offset. */
function SheetPanel({ title, header, footer, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: 150 }));
      }
    },
  });

  return (
    <Animated.View style={[styles.sheet, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          {header ?? <SheetTitle title={title} onClose={onClose} />}
        </View>
      </GestureDetector>
      <FormScrollView
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </FormScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
    backgroundColor: colors.background,
    // Outlines the sheet against the backdrop in the dark theme.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.35,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
