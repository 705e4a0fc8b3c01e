import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import { useUpgradeEffect } from '~/hooks/billing/useUpgradeEffect';
import { useHaptics } from '~/hooks/useHaptics';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useToast } from '~/hooks/useToast';
import { api } from '~/store/api';
import { syncEntitlement } from '~/store/billing/billingThunks';
import { useAppDispatch } from '~/store/hooks';

/**
 * Syncs the store's entitlement at launch, on foreground, on reconnect and on a store event, and
 * announces each upgrade. `TabNavigator` calls it once.
 */
export function useEntitlementSync(): void {
  const { t } = useTranslation(['billing', 'common']);
  const { entitlementEvents } = useServices();
  const { showToast } = useToast();
  const playHaptic = useHaptics();
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isAppActive && isOnline) {
      void dispatch(syncEntitlement());
    }
  }, [dispatch, isAppActive, isOnline]);

  useEffect(
    () =>
      entitlementEvents.subscribe(async () => {
        // A refund leaves no entitlement to submit: the store notifies the server itself.
        if ((await dispatch(syncEntitlement())) === null) {
          dispatch(api.util.invalidateTags(['Account']));
        }
      }),
    [dispatch, entitlementEvents]
  );

  useUpgradeEffect((planId) => {
    playHaptic('success');
    showToast({ message: t('welcome', { plan: t(`common:plans.${planId}`) }) });
  });
}
