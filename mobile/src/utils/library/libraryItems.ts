import type { DraftSummary } from '~/hooks/drafts/useDraftSummaries';
import type { LibraryBuild } from '~/store/library/libraryBuild';

export type BuildItem = LibraryBuild & { kind: 'build' };

/** A tile of My Builds: a build on the server, or a draft on this phone. */
export type LibraryItem = BuildItem | (DraftSummary & { kind: 'draft' });

export function toBuildItem(build: LibraryBuild): BuildItem {
  return { ...build, kind: 'build' };
}

/** A draft has the id of its build, and represents it until the server has a job for it. */
export function mergeLibraryItems(builds: LibraryBuild[], drafts: DraftSummary[]): LibraryItem[] {
  const itemsById = new Map<string, LibraryItem>(
    drafts.map((draft) => [draft.id, { ...draft, kind: 'draft' }])
  );
  for (const build of builds) {
    if (build.status !== 'uploading' || !itemsById.has(build.id)) {
      itemsById.set(build.id, toBuildItem(build));
    }
  }
  return [...itemsById.values()];
}

export function splitItemIds(items: LibraryItem[]): { buildIds: string[]; draftIds: string[] } {
  const listIds = (kind: LibraryItem['kind']): string[] =>
    items.filter((item) => item.kind === kind).map(({ id }) => id);
  return { buildIds: listIds('build'), draftIds: listIds('draft') };
}

export function sumPieceCounts(items: LibraryItem[]): number {
  return items.reduce((total, { pieceCount }) => total + (pieceCount ?? 0), 0);
}
