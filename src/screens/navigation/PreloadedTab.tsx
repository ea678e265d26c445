import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface PreloadedTabProps {
  /** The time after launch at which the tab mounts, unless the user opens it earlier. */
  delayMs: number;
  children: ReactNode;
}

/**
 * Mounts a tab in the background, so that its first tap only has to show it. The navigator's own
 * preload renders synchronously, whereas a transition yields to the user's typing.
 */
export function PreloadedTab({ delayMs, children }: PreloadedTabProps): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);

  return isMounted ? children : null;
}
