import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '~/hooks/capture/useCameraPermission';
import { type PhotoSlots, usePhotoSlots } from '~/hooks/capture/usePhotoSlots';
import { useHaptics } from '~/hooks/useHaptics';
import { useReportFailure } from '~/hooks/useReportFailure';
import type { RootScreenProps } from '~/navigation/routes';
import type { ViewfinderHandle, ViewfinderProps } from '~/services/camera/CameraService';
import type { Angle } from '~/store/api';

type ViewfinderStatus = 'starting' | 'ready' | 'failed';

export interface CameraScreenState {
  status: 'checking' | 'denied' | ViewfinderStatus;
  slots: PhotoSlots;
  angle: Angle;
  /** The slot that was filled last, which the user can go back to. */
  savedAngle: Angle | null;
  isBusy: boolean;
  viewfinderProps: ViewfinderProps;
  takePhoto: () => void;
  pickPhotos: () => void;
  retakePhoto: (angle: Angle) => void;
  toggleTorch: () => void;
  openSettings: () => void;
  restartCamera: () => void;
}

export function useCameraScreen({
  navigation,
  route,
}: RootScreenProps<'Camera'>): CameraScreenState {
  const { t } = useTranslation('capture');
  const playHaptic = useHaptics();
  const reportFailure = useReportFailure();
  const { permission, openSettings } = useCameraPermission({ shouldPrompt: true });
  const slots = usePhotoSlots();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [viewfinderStatus, setViewfinderStatus] = useState<ViewfinderStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [savedAngle, setSavedAngle] = useState<Angle | null>(null);
  const { angle } = route.params;

  const onReady = useCallback(() => setViewfinderStatus('ready'), []);
  const onError = useCallback(() => setViewfinderStatus('failed'), []);

  /** Moves to the next slot that needs a photo, or closes the camera when there is none. */
  function advanceSlot(addedAngles: Angle[]): void {
    const lastAngle = addedAngles.at(-1);
    if (!lastAngle || !navigation.isFocused()) {
      return;
    }
    const nextAngle = slots.getAnglesToFill(angle).find((item) => !addedAngles.includes(item));
    if (nextAngle) {
      setSavedAngle(lastAngle);
      navigation.setParams({ angle: nextAngle });
    } else {
      navigation.goBack();
    }
  }

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) {
      return;
    }
    setIsCapturing(true);
    try {
      const source = await viewfinderRef.current.takePhoto();
      // After the exposure, so that the vibration cannot blur it.
      playHaptic('mediumImpact');
      advanceSlot(await slots.importPhotos(angle, [source]));
    } catch (error) {
      reportFailure(error, t('camera.captureFailed'));
    }
    setIsCapturing(false);
  }

  const statusWithoutPermission = permission === null ? 'checking' : 'denied';
  return {
    status: permission === 'granted' ? viewfinderStatus : statusWithoutPermission,
    slots,
    angle,
    savedAngle,
    isBusy: isCapturing || slots.isImporting,
    viewfinderProps: { ref: viewfinderRef, isTorchOn, onReady, onError },
    takePhoto,
    pickPhotos: () => slots.pickPhotos(angle).then(advanceSlot),
    retakePhoto(retakenAngle) {
      setSavedAngle(null);
      navigation.setParams({ angle: retakenAngle });
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    openSettings,
    restartCamera: () => setViewfinderStatus('starting'),
  };
}
