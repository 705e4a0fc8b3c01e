import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { RefusalNotice } from '~/components/capture/RefusalNotice';
import { Screen } from '~/components/layout/Screen';
import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { EmptyState } from '~/components/states/EmptyState';
import type { CameraScreenState } from '~/hooks/capture/useCameraScreen';

type CameraBlockedViewProps = {
  reason: 'denied' | 'failed';
  camera: CameraScreenState;
  onClose: () => void;
};

export function CameraBlockedView({
  reason,
  camera,
  onClose,
}: CameraBlockedViewProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const [refusal] = camera.slots.refusals;

  return (
    <Screen>
      <ScreenHeader backKind="close" title={t(`slots.name.${camera.angle}`)} onBack={onClose} />
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      />
      <ScreenFooter>
        {refusal && <RefusalNotice refusal={refusal} />}
        <Button
          icon="image-multiple-outline"
          label={t('slots.pick')}
          isLoading={camera.isBusy}
          onPress={camera.pickPhotos}
        />
        {reason === 'denied' ? (
          <Button
            variant="outlined"
            label={t('common:actions.openSettings')}
            onPress={camera.openSettings}
          />
        ) : (
          <Button
            variant="outlined"
            label={t('common:actions.retry')}
            onPress={camera.restartCamera}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
