import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SETTINGS_ROUTE_NAMES } from '../routes';
import { createThemedStyles, MAX_CONTENT_WIDTH, SPACING } from '../theme';
import { FormScrollView, type FormScrollHandle } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** False for content that scrolls itself, such as a list; it then has no margins. */
  isScrollable?: boolean;
  /** Lifts the limit on the content's width in landscape and on tablets. */
  isFullWidth?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<FormScrollHandle>;
  children?: ReactNode;
}

/** Owns the header, the safe-area insets and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  isScrollable = true,
  isFullWidth = false,
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = SETTINGS_ROUTE_NAMES.includes(useRoute().name) ? insets.bottom : 0;
  const columnStyle = !isFullWidth && styles.column;
  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Android's edge-to-edge window does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, insetPadding]}>
        <View style={columnStyle}>
          <ScreenHeader title={title} actions={headerActions} />
        </View>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={[
              styles.content,
              columnStyle,
              { paddingBottom: SPACING.xl + bottomInset },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
