import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COMPACT_HEIGHT } from './metrics';

export function useIsCompactHeight(): boolean {
  const { width, height } = useSafeAreaFrame();
  return height < COMPACT_HEIGHT && width > height;
}
