import { useEffect } from 'react';
import { loadCatalog } from '../api/catalog/loadCatalog';

// React Native provides these globals, but its type declarations omit them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(handle: number): void;

/** Loads the substances after the first frame, in two idle steps, so that no tap waits for them. */
export function useCatalogPreload(): void {
  useEffect(() => {
    let handle = requestIdleCallback(() => {
      void loadCatalog().substanceIndex;
      handle = requestIdleCallback(() => loadCatalog().substances);
    });
    return () => cancelIdleCallback(handle);
  }, []);
}
