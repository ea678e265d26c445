import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

/** A keystroke searches at once, unless it follows the previous one within this time. */
export const SEARCH_DELAY_MS = 80;

interface SearchQuery {
  /** What the field shows. */
  text: string;
  /** What the list shows. It follows text in a render that a keystroke interrupts. */
  query: string;
  typeText: (text: string) => void;
  /** Sets both at once. */
  submitText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useMemo(
    () => debounce(setQuery, SEARCH_DELAY_MS, { leading: true }),
    [],
  );
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  const actions = useMemo(() => {
    const typeText = (newText: string): void => {
      setText(newText);
      setQueryDebounced(newText.trim());
    };
    const submitText = (newText: string): void => {
      typeText(newText);
      setQueryDebounced.flush();
    };
    return { typeText, submitText };
  }, [setQueryDebounced]);

  return { text, query: useDeferredValue(query), ...actions };
}
