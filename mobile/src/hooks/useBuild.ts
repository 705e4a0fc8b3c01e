import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import type { BuildParams } from '~/navigation/routes';
import { type Build, useGetBuildQuery } from '~/store/api';

/** Polls every `pollingIntervalMs` while the app is in the foreground; 0 turns polling off. */
export function useBuild(
  { buildId, linkToken }: BuildParams,
  pollingIntervalMs = 0
): QueryState<Build> {
  return useQueryState(
    useGetBuildQuery(
      { id: buildId, linkToken },
      { pollingInterval: pollingIntervalMs, skipPollingIfUnfocused: true }
    )
  );
}
