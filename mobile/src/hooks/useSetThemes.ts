import { useCallback } from 'react';

import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import { type ThemeSlug, type ThemeSummary, useListThemesQuery } from '~/store/api';
import type { SetTheme } from '~/styles/setThemes';

const NO_THEMES: ThemeSummary[] = [];

interface SetThemes extends Omit<QueryState<unknown>, 'data'> {
  /** The catalogue, with counts and covers. Empty until it has loaded once. */
  setThemes: ThemeSummary[];
  getSetTheme: (slug: ThemeSlug) => SetTheme;
}

/** "star-wars" becomes "Star Wars". Names a theme until the catalogue has loaded. */
function formatSlug(slug: string): string {
  return slug.replaceAll('-', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
}

export function useSetThemes(): SetThemes {
  // Every card calls this hook, so mounting must not refetch.
  const { data, ...queryState } = useQueryState(
    useListThemesQuery(undefined, { refetchOnMountOrArgChange: false })
  );
  const setThemes = data?.items ?? NO_THEMES;
  const getSetTheme = useCallback(
    (slug: ThemeSlug) =>
      setThemes.find((setTheme) => setTheme.slug === slug) ?? { slug, name: formatSlug(slug) },
    [setThemes]
  );

  return { ...queryState, setThemes, getSetTheme };
}
