import type { ReactElement } from 'react';

import { StaleDataBanner } from '~/components/states/StaleDataBanner';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { PagedListState } from '~/hooks/usePagedList';
import type { QueryState } from '~/hooks/useQueryState';

type QueryBannerProps = { queries: (QueryState<unknown> | PagedListState<unknown>)[] };

/** One banner for all of a screen's queries. A query without data has an error state instead. */
export function QueryBanner({ queries }: QueryBannerProps): ReactElement {
  const isOnline = useIsOnline();
  const loadedQueries = queries.filter((query) =>
    'hasData' in query ? query.hasData : query.data !== undefined
  );
  const failedQueries = loadedQueries.filter(({ error }) => error);

  return (
    <StaleDataBanner
      isOffline={!isOnline && loadedQueries.length > 0}
      hasError={failedQueries.length > 0}
      onRetry={() => failedQueries.forEach(({ refresh }) => refresh())}
    />
  );
}
