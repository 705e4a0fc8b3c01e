import { useContext } from 'react';

import { AccountContext } from '~/contexts/AccountContext';
import type { Account, OwnProfile } from '~/store/api';

/** Returns the signed-in account, also offline. Available on every screen but Sign-in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called without a signed-in account');
  }
  return account;
}

/** Available on every screen but Sign-in and Profile setup. */
export function useOwnProfile(): OwnProfile {
  const { profile } = useAccount();
  if (!profile) {
    throw new Error('useOwnProfile was called before profile setup');
  }
  return profile;
}
