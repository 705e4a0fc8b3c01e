import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/atoms/Button';
import { useManageSubscription } from '~/hooks/billing/useManageSubscription';
import type { Paywall } from '~/hooks/billing/usePaywall';
import { isHigherPlan } from '~/utils/billing/isHigherPlan';

interface PaywallAction {
  buttonProps: ButtonProps;
  /** The text under the button. */
  terms?: string;
}

/** Picks the Paywall's main button. */
export function usePaywallAction(paywall: Paywall, onClose: () => void): PaywallAction {
  const { t } = useTranslation(['billing', 'common']);
  const manageSubscription = useManageSubscription();
  const { currentPlanId, selectedPlanId, storeStatus, purchaseStatus, outcome } = paywall;
  const isLoading = purchaseStatus === 'running';

  if (outcome === 'unconfirmed') {
    const isDisabled = storeStatus === 'offline';
    return {
      buttonProps: { label: t('activate'), isLoading, isDisabled, onPress: paywall.activatePlan },
    };
  }
  if (storeStatus === 'unavailable') {
    return {
      buttonProps: { variant: 'neutral', label: t('common:actions.goBack'), onPress: onClose },
    };
  }
  // A store account has one subscription, so a purchase after `inUse` would replace the other
  // account's plan. A downgrade starts at the next renewal, which the store's own page schedules.
  if (outcome === 'inUse' || !isHigherPlan(selectedPlanId, currentPlanId)) {
    return {
      buttonProps: { variant: 'outlined', label: t('manage.action'), onPress: manageSubscription },
      terms: t('terms.subscribed'),
    };
  }

  const plan = t(`common:plans.${selectedPlanId}`);
  const price = paywall.getPrice(selectedPlanId);
  return {
    buttonProps: {
      label: currentPlanId === 'free' ? t('subscribe') : t('upgrade', { plan }),
      isLoading,
      isDisabled: storeStatus !== 'available' || purchaseStatus === 'checking' || price === null,
      onPress: () => paywall.startPurchase(selectedPlanId),
    },
    terms: price === null ? t('terms.renewal') : t('terms.pricedRenewal', { price }),
  };
}
