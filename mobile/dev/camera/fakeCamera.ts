import type { CameraPermission, CameraService } from '~/services/camera/CameraService';

import {
  getPreviewControls,
  type PreviewControls,
  setPreviewControls,
  subscribeToPreviewControls,
} from '../previewControls';

export function createFakeCamera(Viewfinder: CameraService['Viewfinder']): CameraService {
  const getPermission = async (): Promise<CameraPermission> =>
    getPreviewControls().isCameraAllowed ? 'granted' : 'denied';

  return {
    Viewfinder,
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => setPreviewControls({ isCameraAllowed: true }),

    subscribeToPitch(listener) {
      function reportPitch({ cameraPitchDegrees }: PreviewControls): void {
        if (cameraPitchDegrees !== null) {
          listener(cameraPitchDegrees);
        }
      }
      reportPitch(getPreviewControls());
      return subscribeToPreviewControls(reportPitch);
    },
  };
}
