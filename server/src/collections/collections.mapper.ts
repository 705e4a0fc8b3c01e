import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import type { BuildRow } from '../shared/database/tables/builds.js';
import type { CollectionRow } from '../shared/database/tables/collections.js';
import type { Collection } from './collections.schemas.js';

/** One of the first builds of a collection, with the count of all its builds. */
export interface CoverRow extends Pick<
  BuildRow,
  'id' | 'collectionId' | 'theme' | 'smallThumbnailKey'
> {
  buildCount: number;
}

export function mapCollection(
  context: Context,
  viewer: Viewer,
  { id, name, visibility, createdAt }: CollectionRow,
  coverRows: CoverRow[]
): Collection {
  return {
    id,
    name,
    visibility,
    buildCount: coverRows.at(0)?.buildCount ?? 0,
    covers: coverRows.flatMap(({ id: buildId, theme, smallThumbnailKey }) =>
      smallThumbnailKey === null
        ? []
        : { buildId, theme, smallThumbnailUrl: createMediaUrl(context, viewer, smallThumbnailKey) }
    ),
    createdAt: createdAt.toISOString(),
  };
}
