import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** Short enough to feel immediate, and long enough to skip the lists of a fast typist. */
export const SEARCH_DELAY_MS = 80;

interface SearchQuery {
  /** What the field shows. */
  text: string;
  /** What the list shows. It follows text after a pause. */
  query: string;
  typeText: (text: string) => void;
  /** Sets both at once. */
  submitText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryAfterPause = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS), []);
  useEffect(() => setQueryAfterPause.cancel, [setQueryAfterPause]);

  const actions = useMemo(() => {
    const typeText = (newText: string): void => {
      setText(newText);
      setQueryAfterPause(newText.trim());
    };
    const submitText = (newText: string): void => {
      typeText(newText);
      setQueryAfterPause.flush();
    };
    return { typeText, submitText };
  }, [setQueryAfterPause]);

  return { text, query, ...actions };
}
