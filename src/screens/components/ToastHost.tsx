import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import { selectToasts } from '../../store/toastsSlice';
import { SPACING } from '../theme';
import { ToastMessage } from './ToastMessage';

const TAB_BAR_CLEARANCE = 72;

export function ToastHost(): ReactElement {
  const toasts = useAppSelector(selectToasts);
  const { bottom, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.host, { bottom: bottom + TAB_BAR_CLEARANCE, left, right }]}>
      {toasts.map(toast => (
        <ToastMessage key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
