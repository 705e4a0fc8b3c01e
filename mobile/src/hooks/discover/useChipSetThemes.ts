import { useOwnProfile } from '~/hooks/useAccount';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { ThemeSummary } from '~/store/api';
import { sortByBuildCount } from '~/utils/discover/sortByBuildCount';

/** The catalogue in the order of the filter chips: the user's favourites, then by build count. */
export function useChipSetThemes(): ThemeSummary[] {
  const { favoriteThemes } = useOwnProfile();
  const setThemes = sortByBuildCount(useSetThemes().setThemes);

  return [
    ...setThemes.filter(({ slug }) => favoriteThemes.includes(slug)),
    ...setThemes.filter(({ slug }) => !favoriteThemes.includes(slug)),
  ];
}
