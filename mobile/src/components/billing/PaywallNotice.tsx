import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/states/Notice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { RetryNote } from '~/components/states/RetryNote';
import type { Paywall } from '~/hooks/billing/usePaywall';
import { useOpenServerPage } from '~/hooks/useOpenServerPage';

const OUTCOME_STYLES = {
  pending: { icon: 'clock-outline', tone: 'accent' },
  cancelled: { icon: 'information-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  unconfirmed: { icon: 'shield-check-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  inUse: { icon: 'account-alert-outline', tone: 'warning' },
} as const;

type PaywallNoticeProps = { paywall: Paywall };

/** The outcome of the last purchase, or else what prevents one. */
export function PaywallNotice({ paywall }: PaywallNoticeProps): ReactElement | null {
  const { t } = useTranslation('billing');
  const openServerPage = useOpenServerPage();
  const { outcome, storeStatus, refreshPrices } = paywall;

  // Offline, only the assurance that a payment is kept outranks the reason for the disabled button.
  if (storeStatus === 'offline' && outcome !== 'unconfirmed') {
    return <OfflineBanner message={t('store.offline')} />;
  }
  if (outcome !== null && outcome !== 'active') {
    const helpAction = { label: t('getHelp'), onPress: () => openServerPage('support') };
    return (
      <Notice
        {...OUTCOME_STYLES[outcome]}
        title={t(`outcomes.${outcome}.title`)}
        message={t(`outcomes.${outcome}.message`)}
        action={outcome === 'rejected' ? helpAction : undefined}
      />
    );
  }
  if (storeStatus === 'unavailable') {
    return (
      <Notice
        icon="store-off-outline"
        title={t('store.unavailableTitle')}
        message={t('store.unavailable')}
      />
    );
  }
  return storeStatus === 'unreachable' ? (
    <RetryNote message={t('store.unreachable')} onRetry={refreshPrices} />
  ) : null;
}
