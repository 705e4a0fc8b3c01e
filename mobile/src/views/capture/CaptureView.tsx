import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '~/atoms/Button';
import { QuotaMeter } from '~/components/capture/QuotaMeter';
import { RefusalNotice } from '~/components/capture/RefusalNotice';
import { TipsCard } from '~/components/capture/tips/TipsCard';
import { DraftNotice } from '~/components/drafts/DraftNotice';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { Notice } from '~/components/states/Notice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import type { CaptureScreenState } from '~/hooks/capture/useCaptureScreen';
import { useAccountRequest } from '~/hooks/session/useAccountRequest';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { findMissingAngle, REQUIRED_ANGLES } from '~/utils/capture/photoSlots';
import { SlotGridView } from '~/views/capture/SlotGridView';

type CaptureViewProps = { capture: CaptureScreenState };

export function CaptureView({ capture }: CaptureViewProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { plan, quota } = useAccount();
  const { isRefreshing, refresh } = useAccountRequest();
  const isOnline = useIsOnline();
  const upgradeReason = quota.remaining > 0 ? 'photos' : 'quota';
  const openPaywall = useOpenPaywall(upgradeReason);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const { slots } = capture;
  const missingAngle = findMissingAngle(slots.photos);
  const hasOptionalSlots = slots.angles.length > REQUIRED_ANGLES.length;
  const mainAction = missingAngle
    ? ({
        icon: 'camera',
        label: t('start'),
        onPress: () => capture.openCamera(missingAngle),
      } as const)
    : { label: t('common:actions.next'), onPress: capture.confirmPhotos };
  const upgradeOffer = plan.id !== 'master' && (
    <Notice
      tone="accent"
      icon="camera-plus-outline"
      message={t(`upgrade.${upgradeReason}`)}
      action={{ label: t('seePlans'), onPress: openPaywall }}
    />
  );

  return (
    <ScrollLayout
      ref={scrollRef}
      contentContainerStyle={{ paddingTop: 0 }}
      footer={<Button {...mainAction} isDisabled={slots.isImporting} />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}>
      {!isOnline && <OfflineBanner message={t('offline')} />}
      <QuotaMeter planId={plan.id} quota={quota} />
      {slots.draft && <DraftNotice draft={slots.draft} />}
      {upgradeReason === 'quota' && upgradeOffer}
      {slots.refusals.map((refusal) => (
        <RefusalNotice key={refusal.angle} refusal={refusal} />
      ))}
      <SlotGridView slots={slots} hasHint={hasOptionalSlots} onOpenSlot={capture.openSlot} />
      {!hasOptionalSlots && <TipsCard onPress={capture.tips.openTips} />}
      {upgradeReason === 'photos' && upgradeOffer}
    </ScrollLayout>
  );
}
