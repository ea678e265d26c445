import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// The library's mock has no insets; these are those of a phone with a notch and a home indicator.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// The preset's Modal never reports its dismissal, which the real one does on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class Modal extends PresetModal {
    componentDidUpdate(previousProps: { visible: boolean }) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

setUpTests();

// React Native's Jest preset lacks these globals.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setTimeout(callback),
  cancelIdleCallback: (handle: number) => clearTimeout(handle),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
