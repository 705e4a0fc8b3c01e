import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { PlanOffer } from '~/components/billing/PlanOffer';
import type { Paywall } from '~/hooks/billing/usePaywall';

const PAID_PLAN_IDS = ['builder', 'master'] as const;

type PlanOffersProps = { paywall: Paywall };

export function PlanOffers({ paywall }: PlanOffersProps): ReactElement {
  const { t } = useTranslation('billing');

  return (
    <Container role="radiogroup" aria-label={t('offer.group')}>
      {PAID_PLAN_IDS.map((planId) => (
        <PlanOffer
          key={planId}
          planId={planId}
          price={paywall.getPrice(planId)}
          isPriceLoading={paywall.storeStatus === 'loading'}
          isCurrent={planId === paywall.currentPlanId}
          isSelected={planId === paywall.selectedPlanId}
          isDisabled={paywall.purchaseStatus === 'running'}
          onPress={() => paywall.selectPlan(planId)}
        />
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: 10px;
`;
