import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';
import { getRevealDistance } from './getRevealDistance';

/** Room below a revealed field for its error message. */
const FIELD_CLEARANCE = 48;

/** A field reports itself here when it gains focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<(field: HostInstance | null) => void>(() => {});

export interface FormScrollHandle {
  scrollToTop: () => void;
  /** Scrolls by the least distance that shows view and the clearance below it. */
  revealView: (view: HostInstance | null, clearance: number) => void;
}

/** Keeps the focused field visible when the keyboard shrinks the scroll view. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<FormScrollHandle> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);

  const revealView = useCallback((view: HostInstance | null, clearance: number) => {
    const scrollView = scrollViewRef.current;
    view?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const distance = getRevealDistance(
          { top: viewY, bottom: viewY + viewHeight + clearance },
          { top: viewportY, bottom: viewportY + viewportHeight },
        );
        if (distance !== 0) {
          scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
        }
      });
    });
  }, []);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollViewRef.current?.scrollTo({ y: 0, animated: false }),
    revealView,
  }));

  const trackFocusedField = useCallback(
    (field: HostInstance | null) => {
      focusedFieldRef.current = field;
      revealView(field, FIELD_CLEARANCE);
    },
    [revealView],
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
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height < viewportHeightRef.current) {
            revealView(focusedFieldRef.current, FIELD_CLEARANCE);
          }
          viewportHeightRef.current = layout.height;
        }}
        {...scrollViewProps}
      />
    </FocusedFieldContext>
  );
}
