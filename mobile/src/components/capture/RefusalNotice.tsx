import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/states/Notice';
import type { SlotRefusal } from '~/hooks/capture/usePhotoSlots';
import { MIN_SHORT_SIDE_PX } from '~/utils/capture/photoRules';

type RefusalNoticeProps = { refusal: SlotRefusal };

export function RefusalNotice({ refusal }: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);

  function getMessage(): string {
    switch (refusal.reason) {
      case 'tooSmall':
        return t('refusals.tooSmall.message', { ...refusal, minSidePx: MIN_SHORT_SIDE_PX });
      case 'duplicate':
        return t('refusals.duplicate.message', {
          otherAngle: t(`common:angles.${refusal.otherAngle}`),
        });
      default:
        return t(`refusals.${refusal.reason}.message`);
    }
  }

  return (
    <Notice
      tone="danger"
      icon="image-off-outline"
      title={t('refusals.title', { name: t(`slots.name.${refusal.angle}`) })}
      message={getMessage()}
    />
  );
}
