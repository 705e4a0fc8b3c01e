import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Skeleton } from '~/atoms/Skeleton';
import { RadioCard } from '~/atoms/forms/RadioCard';
import type { PlanId } from '~/store/api';
import { spacing } from '~/styles/theme';

type PlanOfferProps = {
  planId: PlanId;
  price: string | null;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PlanOffer({
  planId,
  price,
  isPriceLoading,
  isCurrent,
  ...cardProps
}: PlanOfferProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const plan = t(`common:plans.${planId}`);

  function renderPrice(): ReactElement {
    if (price !== null) {
      return (
        <PriceRow>
          <AppText variant="heading">{price}</AppText>
          <AppText variant="small" weight="regular" color="textMuted">
            {t('offer.period')}
          </AppText>
        </PriceRow>
      );
    }
    return isPriceLoading ? (
      <Skeleton width="75%" height={22} />
    ) : (
      <AppText variant="caption" color="textMuted">
        {t('offer.noPrice')}
      </AppText>
    );
  }

  return (
    <OfferCard
      {...cardProps}
      label={plan}
      aria-label={price === null ? plan : t('offer.label', { plan, price })}
      accessibilityHint={isCurrent ? t('offer.current') : undefined}>
      <PriceSlot>{renderPrice()}</PriceSlot>
      {isCurrent && (
        <AppText variant="small" color="success">
          {t('offer.current')}
        </AppText>
      )}
    </OfferCard>
  );
}

const OfferCard = styled(RadioCard)`
  flex: 1;
  padding: 14px;
`;

const PriceSlot = styled.View`
  justify-content: center;
  min-height: 32px;
`;

// The negative margin keeps the period beside the price in a window of 320 points.
const PriceRow = styled.View`
  flex-flow: row wrap;
  align-items: baseline;
  column-gap: ${spacing.xs}px;
  margin-right: -${spacing.sm}px;
`;
