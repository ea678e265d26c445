import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Room below a revealed field for its error message. */
const FIELD_CLEARANCE = 48;

/** A field reports itself here when it gains focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<(field: HostInstance | null) => void>(() => {});

/** Keeps the focused field visible when the keyboard shrinks the scroll view. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView);

  const revealFocusedField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    focusedFieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const overlap = fieldY + fieldHeight + FIELD_CLEARANCE - (viewportY + viewportHeight);
        const distance = Math.min(overlap, fieldY - viewportY);
        if (distance > 0) {
          scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        }
      });
    });
  }, []);

  const trackFocusedField = useCallback(
    (field: HostInstance | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <FocusedFieldContext value={trackFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocusedField}
        {...scrollViewProps}
      />
    </FocusedFieldContext>
  );
}
