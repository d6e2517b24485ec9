import { useEffect, useState } from 'react';

import { canSearchWhileTyping, normalizeQuery } from '@/domain/labels/searchQuery';

const DEBOUNCE_DELAY_MS = 450;

interface SearchText {
  text: string;
  /** What to search for: `text` once typing has paused. Empty while `text` is too short. */
  query: string;
  setText(text: string): void;
  /** Searches for `text` at once, however short it is. */
  submitText(text: string): void;
}

export function useSearchText(initialText: string): SearchText {
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(normalizeQuery(initialText));

  useEffect(() => {
    const typedQuery = normalizeQuery(text);
    if (typedQuery === query) return;
    const isSearchable = canSearchWhileTyping(typedQuery);
    const timer = setTimeout(
      () => setQuery(isSearchable ? typedQuery : ''),
      isSearchable ? DEBOUNCE_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [query, text]);

  function submitText(submittedText: string): void {
    setText(submittedText);
    setQuery(normalizeQuery(submittedText));
  }

  return { text, query, setText, submitText };
}
