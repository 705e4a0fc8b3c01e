import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';

import type { Account } from '~/store/api';
import { useAppSelector } from '~/store/hooks';
import { selectAccount } from '~/store/sessionSlice';

export const AccountContext = createContext<Account | null>(null);

/**
 * Provides the most recent account. Unlike the store, it keeps it after a sign-out, because
 * signed-in screens and sheets still render during their closing animation.
 */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const account = useAppSelector(selectAccount);
  const [lastAccount, setLastAccount] = useState(account);
  if (account && account !== lastAccount) {
    setLastAccount(account);
  }

  return <AccountContext value={account ?? lastAccount}>{children}</AccountContext>;
}
