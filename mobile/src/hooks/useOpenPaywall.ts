import { useNavigation } from '@react-navigation/native';

import type { PaywallReason } from '~/navigation/routes';
import { api } from '~/store/api';
import { useAppDispatch } from '~/store/hooks';

/** The returned function also refetches the account, whose plan may have changed on the server. */
export function useOpenPaywall(reason: PaywallReason): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return () => {
    dispatch(api.util.invalidateTags(['Account']));
    navigation.navigate('Paywall', { reason });
  };
}
