import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '~/hooks/useIsOnline';
import { useToast } from '~/hooks/useToast';
import { restorePurchases } from '~/store/billing/billingThunks';
import { useAppDispatch } from '~/store/hooks';

const TOAST_TONES = {
  active: 'success',
  notFound: 'info',
  offline: 'info',
  unconfirmed: 'error',
  rejected: 'error',
  inUse: 'error',
  failed: 'error',
} as const;

interface PurchaseRestore {
  isRestoring: boolean;
  /** Reports its outcome in a toast. */
  startRestore: () => Promise<void>;
}

export function useRestorePurchases(): PurchaseRestore {
  const { t } = useTranslation('billing');
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    // Without a connection StoreKit reports a cancellation, which would show no message.
    const outcome = isOnline ? await dispatch(restorePurchases()) : 'offline';
    setIsRestoring(false);
    if (outcome !== 'cancelled') {
      showToast({ tone: TOAST_TONES[outcome], message: t(`restore.outcomes.${outcome}`) });
    }
  }

  return { isRestoring, startRestore };
}
