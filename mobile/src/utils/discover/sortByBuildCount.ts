import type { ThemeSummary } from '~/store/api';

/** Returns a copy of `setThemes` in descending order of `buildCount`. */
export function sortByBuildCount(setThemes: readonly ThemeSummary[]): ThemeSummary[] {
  return [...setThemes].sort((first, second) => second.buildCount - first.buildCount);
}
