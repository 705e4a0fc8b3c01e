import type { ReactElement } from 'react';

import { QueryErrorState } from '~/components/states/QueryErrorState';
import type { PagedListState } from '~/hooks/usePagedList';

type ListPlaceholderProps = {
  list: Pick<PagedListState<unknown>, 'hasData' | 'error' | 'refresh'>;
  skeleton: ReactElement;
  offlineMessage?: string;
  /** The empty state. */
  children: ReactElement;
};

/** What a list shows while it has no items: its empty state, its error or its skeleton. */
export function ListPlaceholder({
  list,
  skeleton,
  offlineMessage,
  children,
}: ListPlaceholderProps): ReactElement {
  if (list.hasData) {
    return children;
  }
  return list.error ? <QueryErrorState query={list} offlineMessage={offlineMessage} /> : skeleton;
}
