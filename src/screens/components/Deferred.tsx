import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Takes the children's room in the first frame. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts secondary content in a background render, so that it does not delay a tap's response. */
export function Deferred({ fallback = null, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
