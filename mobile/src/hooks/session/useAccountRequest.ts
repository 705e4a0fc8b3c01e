import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import { type Account, useGetAccountQuery } from '~/store/api';
import { useAppSelector } from '~/store/hooks';
import { selectSessionStatus } from '~/store/sessionSlice';

/** The state of the account request, which is idle while signed out. `useAccount` has the data. */
export function useAccountRequest(): QueryState<Account> {
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';

  return useQueryState(useGetAccountQuery(undefined, { skip: !isSignedIn }));
}
