import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import { useSetThemes } from '~/hooks/useSetThemes';
import {
  type BuildSummary,
  type ThemeDetail,
  type ThemeSlug,
  type ThemeSummary,
  useGetFeedPagesInfiniteQuery,
  useGetThemeQuery,
} from '~/store/api';
import type { SetTheme } from '~/styles/setThemes';

interface SetThemePage {
  setTheme: SetTheme;
  /** Comes from the catalogue until `detail` has loaded. */
  summary: ThemeSummary | undefined;
  detail: QueryState<ThemeDetail>;
  list: PagedListState<BuildSummary>;
}

export function useSetThemePage(slug: ThemeSlug): SetThemePage {
  const { setThemes, getSetTheme } = useSetThemes();
  const detail = useQueryState(useGetThemeQuery({ slug }));
  // The same arguments as Explore's theme chip, so that both share one saved list.
  const list = usePagedList(
    useGetFeedPagesInfiniteQuery({ following: false, theme: slug }),
    getPageItems
  );
  const summary = detail.data ?? setThemes.find((setTheme) => setTheme.slug === slug);

  return { setTheme: getSetTheme(slug), summary, detail, list };
}
