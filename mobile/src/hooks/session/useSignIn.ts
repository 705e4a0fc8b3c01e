import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectHasSignInFailed } from '~/store/sessionSlice';
import { signIn } from '~/store/sessionThunks';

interface SignInState {
  isSigningIn: boolean;
  /** The last attempt failed, or the previous session expired. */
  hasFailed: boolean;
  startSignIn: () => Promise<void>;
}

export function useSignIn(): SignInState {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(selectHasSignInFailed);
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    await dispatch(signIn());
    setIsSigningIn(false);
  }

  return { isSigningIn, hasFailed, startSignIn };
}
