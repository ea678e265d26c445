import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import { selectToasts } from '../../store/toastsSlice';
import { SPACING } from '../theme';
import { ToastMessage } from './ToastMessage';

const TAB_BAR_CLEARANCE = 64;

/** Stacks the toasts above the tab bar, or above the keyboard while it is open. */
export function ToastHost(): ReactElement {
  const toasts = useAppSelector(selectToasts);
  const { bottom, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.host, { bottom: bottom + TAB_BAR_CLEARANCE, left, right }]}
    >
      <View style={styles.stack}>
        {toasts.map(toast => (
          <ToastMessage key={toast.id} toast={toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
