import type { ReactElement } from 'react';

import { ErrorState } from '~/components/states/ErrorState';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { QueryState } from '~/hooks/useQueryState';

type QueryErrorStateProps = {
  query: Pick<QueryState<unknown>, 'error' | 'refresh'>;
  offlineMessage?: string;
};

/** The state of a query that failed without data. It names the cause. */
export function QueryErrorState({ query, offlineMessage }: QueryErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  return (
    <ErrorState
      isOffline={!isOnline}
      message={isOnline ? getErrorMessage(query.error) : offlineMessage}
      onRetry={query.refresh}
    />
  );
}
