import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { KeepPhotosSheet } from '~/components/capture/KeepPhotosSheet';
import { SlotSheet } from '~/components/capture/SlotSheet';
import { TipsSheet } from '~/components/capture/tips/TipsSheet';
import { DraftListSheet } from '~/components/drafts/DraftListSheet';
import { DraftWriteNotice } from '~/components/drafts/DraftWriteNotice';
import { LargeHeader } from '~/components/layout/LargeHeader';
import { Screen } from '~/components/layout/Screen';
import { useCaptureScreen } from '~/hooks/capture/useCaptureScreen';
import { CaptureView } from '~/views/capture/CaptureView';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const capture = useCaptureScreen();
  const { closeSheet, sheet, slots, tips } = capture;

  return (
    <Screen>
      <LargeHeader
        title={t('title')}
        actions={
          <>
            {capture.hasDrafts && (
              <IconButton
                icon="folder-multiple-image"
                label={t('drafts.title')}
                isDisabled={slots.isImporting}
                onPress={capture.openDrafts}
              />
            )}
            <IconButton
              icon="lightbulb-on-outline"
              label={t('tips.title')}
              onPress={tips.openTips}
            />
          </>
        }
      />
      <DraftWriteNotice />
      <CaptureView capture={capture} />
      {tips.isOpen && <TipsSheet onFinish={tips.finishTips} onClose={tips.closeTips} />}
      {sheet?.kind === 'slot' && (
        <SlotSheet
          angle={sheet.angle}
          slots={slots}
          onOpenCamera={() => capture.openCamera(sheet.angle)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'drafts' && (
        <DraftListSheet activeDraftId={slots.draft?.id} onClose={closeSheet} />
      )}
      {sheet?.kind === 'keepPhotos' && slots.draft && (
        <KeepPhotosSheet draft={slots.draft} onKept={capture.openDetails} onClose={closeSheet} />
      )}
    </Screen>
  );
}
