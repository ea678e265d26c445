import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';
import { App } from '../src/App';
import { createBrowserServices } from './createBrowserServices';

// A browser has no back button of Android's kind, and react-native-web logs an error for each
// listener. The Escape key closes an open sheet instead.
BackHandler.addEventListener = () => ({ remove: () => {} });

createRoot(document.getElementById('root')!).render(<App services={createBrowserServices()} />);
