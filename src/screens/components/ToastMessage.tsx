import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { toastDismissed, type Toast } from '../../store/toastsSlice';
import { CONTROL_HEIGHT, createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 3000;
const LONG_DURATION_MS = 5000;

export function ToastMessage({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id, message, isError, button } = toast;
  const durationMs = button || isError ? LONG_DURATION_MS : MESSAGE_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(() => dispatch(toastDismissed(id)), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, id, durationMs]);

  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      {isError && <Icon name="alert-circle-outline" color="onError" />}
      <AppText
        role="status"
        color={isError ? 'onError' : 'resultText'}
        numberOfLines={2}
        style={styles.message}
      >
        {message}
      </AppText>
      {button && (
        <Touchable
          label={button.label}
          accessibilityHint={message}
          style={styles.button}
          onPress={() => {
            dispatch(toastDismissed(id));
            dispatch(button.action);
          }}
        >
          <AppText variant="strong" color="resultAccent">
            {button.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.resultSurface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  errorToast: { backgroundColor: colors.error },
  message: { flex: 1, marginRight: SPACING.sm, marginVertical: SPACING.sm },
  button: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
