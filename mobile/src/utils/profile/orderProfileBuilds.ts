import type { BuildSummary, ThemeSlug } from '~/store/api';

/** Puts the pinned builds first, without repeats. `builds` are already filtered by `themeSlug`. */
export function orderProfileBuilds(
  builds: readonly BuildSummary[],
  pinnedBuilds: readonly BuildSummary[],
  themeSlug: ThemeSlug | null
): BuildSummary[] {
  const pinnedIds = pinnedBuilds.map(({ id }) => id);

  return [
    ...pinnedBuilds.filter(({ theme }) => themeSlug === null || theme === themeSlug),
    ...builds.filter(({ id }) => !pinnedIds.includes(id)),
  ];
}
