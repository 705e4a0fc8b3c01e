import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectSignInNotice, type SignInNotice } from '~/store/sessionSlice';
import { signIn } from '~/store/sessionThunks';

interface SignInState {
  isSigningIn: boolean;
  notice: SignInNotice | null;
  startSignIn: () => Promise<void>;
}

export function useSignIn(): SignInState {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectSignInNotice);
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    await dispatch(signIn());
    setIsSigningIn(false);
  }

  return { isSigningIn, notice, startSignIn };
}
