import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import type { BuildParams } from '~/navigation/routes';
import { api, type Build, isNotFoundError, useGetBuildQuery } from '~/store/api';

/** Polls every `pollingIntervalMs` while the app is in the foreground; 0 turns polling off. */
export function useBuild(
  { buildId, linkToken }: BuildParams,
  pollingIntervalMs = 0
): QueryState<Build> {
  const queryArgument = { id: buildId, linkToken };
  const { error } = api.endpoints.getBuild.useQueryState(queryArgument);
  // Each 404 refetches every mounted list, so a missing build is not polled.
  const pollingInterval = isNotFoundError(error) ? 0 : pollingIntervalMs;

  return useQueryState(
    useGetBuildQuery(queryArgument, { pollingInterval, skipPollingIfUnfocused: true })
  );
}
