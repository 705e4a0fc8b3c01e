import { useAccountRequest } from '~/hooks/session/useAccountRequest';
import { useAppSelector } from '~/store/hooks';
import { selectAccount, selectSessionStatus } from '~/store/sessionSlice';

export type SessionStage = 'signedOut' | 'loadingAccount' | 'profileSetup' | 'ready';

/** Also keeps the account query subscribed, so that the stored account follows the server. */
export function useSessionStage(): SessionStage {
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const account = useAppSelector(selectAccount);
  useAccountRequest();

  if (!isSignedIn) {
    return 'signedOut';
  }
  if (!account) {
    return 'loadingAccount';
  }
  return account.profile ? 'ready' : 'profileSetup';
}
