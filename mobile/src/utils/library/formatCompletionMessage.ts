import { i18n } from '~/i18n';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { formatFailureCause } from '~/utils/build/formatFailureCause';

/** Names one finished build, or counts several. */
export function formatCompletionMessage(builds: LibraryBuild[]): string {
  const t = i18n.getFixedT(null, 'build', 'completion');
  const [build] = builds;
  if (build && builds.length === 1) {
    const { title, failure } = build;
    return failure
      ? t('failed', { title, cause: formatFailureCause(failure) })
      : t('ready', { title });
  }
  return (['ready', 'failed'] as const)
    .map((status) => ({ status, count: builds.filter((item) => item.status === status).length }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => t(`${status}Count`, { count }))
    .join(' ');
}
