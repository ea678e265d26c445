import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useColors, useIsCompactHeight } from '../theme';

/** The tallest sheet ends just below the screen's title. */
const TOP_MARGIN = 54;
const ANIMATION_DURATION_MS = 200;
/** A backdrop that fades out for longer than this flickers as the modal unmounts. */
const MIN_DURATION_MS = 1;

export interface OverlayProps {
  isVisible: boolean;
  /** The accessible name of the dialog. */
  title: string;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the overlay has its own window. Android opens no keyboard for it before then. */
  onShown?: () => void;
  /** Called once the overlay is gone. iOS cannot present another overlay before then. */
  onHidden?: () => void;
  children: ReactNode;
}

export function Overlay({
  isVisible,
  title,
  onClose,
  onShown = () => {},
  onHidden = () => {},
  alignment,
  children,
}: OverlayProps & { alignment: 'bottom' | 'center' }): ReactElement | null {
  const colors = useColors();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const topMargin = useIsCompactHeight() ? SPACING.md : TOP_MARGIN;
  const durationMs = useReducedMotion() ? MIN_DURATION_MS : ANIMATION_DURATION_MS;
  // Most overlays on a screen are never opened, so none mounts before it is.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) {
    return null;
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalShow={onShown}
      // onModalHide precedes the native dismissal, whose end only iOS reports and needs.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationIn={alignment === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={alignment === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      // The Dismiss button slides in with the content; until it arrives, this takes the tap.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      backdropOpacity={1}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={MIN_DURATION_MS}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <GestureHandlerRootView>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View
            // A flattened view would not receive the escape gesture.
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.layer, styles[alignment], { paddingTop: insets.top + topMargin }]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
