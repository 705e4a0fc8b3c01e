import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import { PaywallLinks } from '~/components/billing/PaywallLinks';
import { PaywallNotice } from '~/components/billing/PaywallNotice';
import { useManageSubscription } from '~/hooks/billing/useManageSubscription';
import type { Paywall } from '~/hooks/billing/usePaywall';
import { spacing } from '~/styles/theme';
import { isHigherPlan } from '~/utils/billing/isHigherPlan';

type PaywallFooterProps = { paywall: Paywall; onClose: () => void };

export function PaywallFooter({ paywall, onClose }: PaywallFooterProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const manageSubscription = useManageSubscription();
  const { currentPlanId, selectedPlanId, storeStatus } = paywall;
  const plan = t(`common:plans.${selectedPlanId}`);
  const price = paywall.getPrice(selectedPlanId);
  // A downgrade starts at the next renewal, which the store's own page explains and schedules.
  const isUpgrade = isHigherPlan(selectedPlanId, currentPlanId);

  function getPurchaseLabel(): string {
    if (paywall.outcome === 'unconfirmed') {
      return t('activate');
    }
    return currentPlanId === 'free' ? t('subscribe') : t('upgrade', { plan });
  }

  function getTerms(): string {
    if (!isUpgrade) {
      return t('terms.subscribed');
    }
    return price === null ? t('terms.renewal') : t('terms.pricedRenewal', { price });
  }

  function renderButton(): ReactElement {
    if (storeStatus === 'unavailable') {
      return <Button variant="neutral" label={t('common:actions.goBack')} onPress={onClose} />;
    }
    return isUpgrade ? (
      <Button
        label={getPurchaseLabel()}
        isLoading={paywall.isPurchasing}
        isDisabled={storeStatus !== 'available' || price === null}
        onPress={paywall.startPurchase}
      />
    ) : (
      <Button variant="outlined" label={t('manage.action')} onPress={manageSubscription} />
    );
  }

  return (
    <>
      <Column $gap="md">
        <PaywallNotice paywall={paywall} />
        {renderButton()}
      </Column>
      {storeStatus !== 'unavailable' && (
        <Terms variant="small" weight="regular" color="textMuted" align="center">
          {getTerms()}
        </Terms>
      )}
      <PaywallLinks />
    </>
  );
}

const Terms = styled(AppText)`
  margin: ${spacing.xs}px 0 -${spacing.sm}px;
`;
