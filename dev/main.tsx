import { createRoot } from 'react-dom/client';
import { BackHandler, Dimensions } from 'react-native';
import { App } from '../src/App';
import { createBrowserServices } from './createBrowserServices';

// A browser has no back button of Android's kind, and react-native-web logs an error for each
// listener. The Escape key closes an open sheet instead.
BackHandler.addEventListener = () => ({ remove: () => {} });

// react-native-web always reports a fontScale of 1. The browser's font size stands in for it.
// The result keeps its identity, or each useWindowDimensions would render again after mounting.
const DEFAULT_FONT_SIZE = 16;
const fontScale = parseFloat(getComputedStyle(document.body).fontSize) / DEFAULT_FONT_SIZE;
const getDimensions = Dimensions.get;
Dimensions.get = dimension => Object.assign(getDimensions(dimension), { fontScale });

// Chromium treats a fast drag as a fling even where touch-action is none, and drops the next tap.
document.addEventListener(
  'touchmove',
  event => {
    if ((event.target as Element).closest('[style*="touch-action: none"]')) {
      event.preventDefault();
    }
  },
  { passive: false },
);

createRoot(document.getElementById('root')!).render(<App services={createBrowserServices()} />);
