import { useNavigation } from '@react-navigation/native';

import { useAccount } from '~/hooks/useAccount';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import type { BuildParams } from '~/navigation/routes';

interface ArEntry {
  isLocked: boolean;
  /** Opens the Paywall instead while AR is locked. */
  openAr: () => void;
}

export function useOpenAr(params: BuildParams): ArEntry {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall('ar');
  const isLocked = !useAccount().plan.hasAr;

  return {
    isLocked,
    openAr: isLocked ? openPaywall : () => navigation.navigate('Ar', params),
  };
}
