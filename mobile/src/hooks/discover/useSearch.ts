import { useState } from 'react';

import { useDebouncedValue } from '~/hooks/forms/useDebouncedValue';
import type { ThemeSlug } from '~/store/api';
import { addRecentSearch } from '~/store/discover/recentSearchesSlice';
import { useAppDispatch } from '~/store/hooks';

type SearchSegment = 'builds' | 'builders';

export interface Search {
  typedText: string;
  changeText: (text: string) => void;
  /** The trimmed and debounced text that the results are for. */
  queryText: string;
  themeSlug: ThemeSlug | null;
  setThemeSlug: (slug: ThemeSlug | null) => void;
  segment: SearchSegment;
  setSegment: (segment: SearchSegment) => void;
  /** Called on submit and when a result is opened, so that partial words are not recorded. */
  saveRecentSearch: () => void;
}

export function useSearch(): Search {
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const [themeSlug, setThemeSlug] = useState<ThemeSlug | null>(null);
  const [segment, setSegment] = useState<SearchSegment>('builds');
  const trimmedText = typedText.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  // Clearing the field takes effect without the delay.
  const queryText = trimmedText === '' ? '' : debouncedText;

  return {
    typedText,
    queryText,
    themeSlug,
    setThemeSlug,
    segment,
    setSegment,
    changeText(text) {
      setTypedText(text);
      if (text.trim() === '') {
        setSegment('builds');
      }
    },
    saveRecentSearch() {
      if (trimmedText !== '') {
        dispatch(addRecentSearch(trimmedText));
      }
    },
  };
}
