import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { MIN_HERO_HEIGHT, PaywallHero } from '~/components/billing/PaywallHero';
import { PlanOffers } from '~/components/billing/PlanOffers';
import { PlanTable, PlanTableSkeleton } from '~/components/billing/PlanTable';
import { HeroHeader } from '~/components/layout/HeroHeader';
import { Screen } from '~/components/layout/Screen';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { useIsShortWindow } from '~/components/layout/useIsShortWindow';
import type { Paywall } from '~/hooks/billing/usePaywall';
import type { PlanRowName } from '~/hooks/billing/usePlanRows';
import { useAccount } from '~/hooks/useAccount';
import { useHeroScroll } from '~/hooks/useHeroScroll';
import type { PaywallReason } from '~/navigation/routes';
import type { Account } from '~/store/api';
import { spacing } from '~/styles/theme';
import { formatDayMonth } from '~/utils/formatTime';
import { PaywallFooter } from '~/views/billing/PaywallFooter';

const CONTENT_STYLE = { gap: spacing.md, paddingTop: 0 };

const ROW_NAMES_BY_REASON: Partial<Record<PaywallReason, PlanRowName>> = {
  quota: 'models',
  photos: 'photos',
  ar: 'arAndExport',
  export: 'arAndExport',
};

type PaywallViewProps = { paywall: Paywall; reason: PaywallReason; onClose: () => void };

export function PaywallView({ paywall, reason, onClose }: PaywallViewProps): ReactElement {
  const { t } = useTranslation('billing');
  const account = useAccount();
  const { isCollapsed, onScroll } = useHeroScroll(MIN_HERO_HEIGHT);
  const { currentPlanId, selectedPlanId, storeStatus, outcome } = paywall;
  const paidPlanId = currentPlanId === 'free' ? undefined : currentPlanId;
  const plans = paywall.plansQuery.data?.items;
  const isAlreadyPaid = outcome === 'unconfirmed' || outcome === 'inUse';
  const hasOffers = storeStatus !== 'unavailable' && !isAlreadyPaid;
  const offers = hasOffers && <PlanOffers paywall={paywall} />;
  // In a short window the table would hide the offers, so they come first.
  const isShortWindow = useIsShortWindow();

  return (
    <Screen edges={[]}>
      <HeroHeader
        title={t('headerTitle')}
        isCollapsed={isCollapsed}
        backKind="close"
        onBack={onClose}
      />
      <ScrollLayout
        bounces={false}
        contentContainerStyle={CONTENT_STYLE}
        scrollEventThrottle={16}
        onScroll={onScroll}
        footer={<PaywallFooter paywall={paywall} onClose={onClose} />}>
        <PaywallHero reason={reason} />
        <Column>
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('title')}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {describeReason(t, reason, account)}
          </AppText>
        </Column>
        {isShortWindow && offers}
        {plans ? (
          <PlanTable
            plans={plans}
            highlightedPlanId={hasOffers ? selectedPlanId : paidPlanId}
            emphasizedRowName={ROW_NAMES_BY_REASON[reason]}
          />
        ) : (
          <PlanTableSkeleton />
        )}
        {!isShortWindow && offers}
      </ScrollLayout>
    </Screen>
  );
}

function describeReason(
  t: TFunction<'billing'>,
  reason: PaywallReason,
  { plan, quota }: Account
): string {
  const { limit, remaining, resetsAt } = quota;
  if (reason === 'quota' && remaining === 0) {
    return resetsAt
      ? t('reasons.monthQuota', { limit, date: formatDayMonth(resetsAt) })
      : t('reasons.lifetimeQuota', { limit });
  }
  if (plan.id === 'master') {
    return t('reasons.highestPlan');
  }
  // Opening the Paywall submits a renewal that the server missed, which can unlock the feature.
  if ((reason === 'ar' && plan.hasAr) || (reason === 'export' && plan.hasExport)) {
    return t('reasons.included');
  }
  return t(`reasons.${reason === 'quota' ? 'upgrade' : reason}`);
}
