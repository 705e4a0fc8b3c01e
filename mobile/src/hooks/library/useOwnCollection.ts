import { useState } from 'react';

import { useQueryState, type QueryState } from '~/hooks/useQueryState';
import { useListCollectionsQuery, type Collection } from '~/store/api';

/**
 * Reads the collection from the owner's list, whose counts and covers include unpublished builds.
 * Once loaded it is kept, so that its editor does not change while it closes after a deletion.
 */
export function useOwnCollection(collectionId: string | undefined): QueryState<Collection> {
  const list = useQueryState(useListCollectionsQuery());
  const listedCollection = list.data?.items.find(({ id }) => id === collectionId);
  const [collection, setCollection] = useState(listedCollection);
  if (listedCollection && listedCollection !== collection) {
    setCollection(listedCollection);
  }

  return { ...list, data: collection, isNotFound: list.data !== undefined && !collection };
}
