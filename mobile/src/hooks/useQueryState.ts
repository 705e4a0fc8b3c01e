import { useCallback, useState } from 'react';

import { type ApiError, toApiError } from '~/store/api';

/** The fields that are read from the result of a generated query hook. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface QueryState<Data> {
  /** Fresh or saved data for the current argument. It stays when a refetch fails. */
  data: Data | undefined;
  /** There is nothing to show yet and a request is running. */
  isLoading: boolean;
  /** The last request's failure. With `data` it means that the data may be stale. */
  error: ApiError | undefined;
  isNotFound: boolean;
  /** True only during `refresh`, so that polling does not show the pull-to-refresh spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Reduces a query result to what a screen needs to pick its view. */
export function useQueryState<Data>(result: QueryResult<Data>): QueryState<Data> {
  const { currentData: data, isFetching, isUninitialized, refetch } = result;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    if (!isUninitialized) {
      setIsRefreshing(true);
      void refetch().then(() => setIsRefreshing(false));
    }
  }, [isUninitialized, refetch]);

  const lastError = result.error ? toApiError(result.error) : undefined;
  const isNotFound = lastError?.code === 'not_found';
  // A screen still renders while Sign-in replaces it, and only Sign-in reports why.
  const hasSessionEnded = lastError?.code === 'session_ended';
  const isLoading = (isFetching || hasSessionEnded) && data === undefined && !isNotFound;
  const error = isLoading || hasSessionEnded ? undefined : lastError;
  return { data, isLoading, error, isNotFound, isRefreshing, refresh };
}
