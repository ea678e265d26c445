import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectLoadStatus } from '../../store/storageSlice';
import { createThemedStyles } from '../theme';

/** A read usually takes a few milliseconds. A slower one must not keep the user from balancing. */
const TIMEOUT_MS = 400;

/** Hides the first frames until the stored theme is known, so that no screen flashes in another. */
export function LaunchCover(): ReactElement | null {
  const styles = useStyles();
  const isLoading = useAppSelector(state => selectLoadStatus(state, 'settings') === 'loading');
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isLoading && !hasTimedOut ? <View testID="launch-cover" style={styles.cover} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
}));
