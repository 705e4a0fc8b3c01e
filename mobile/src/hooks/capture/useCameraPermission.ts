import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import type { CameraPermission } from '~/services/camera/CameraService';

interface CameraPermissionState {
  /** Null until the first check has finished. */
  permission: CameraPermission | null;
  openSettings: () => void;
}

/** Checks again whenever the app returns to the foreground. `shouldPrompt` prompts once. */
export function useCameraPermission({ shouldPrompt = false } = {}): CameraPermissionState {
  const { camera, crashReporting } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const shouldPromptRef = useRef(shouldPrompt);

  const checkPermission = useCallback(() => {
    const request = shouldPromptRef.current ? camera.requestPermission() : camera.getPermission();
    shouldPromptRef.current = false;
    request.then(setPermission, (error) => {
      crashReporting.reportError(error);
      setPermission('denied');
    });
  }, [camera, crashReporting]);

  useEffect(() => {
    if (isAppActive) {
      checkPermission();
    }
  }, [checkPermission, isAppActive]);

  return {
    permission,
    openSettings: () => camera.openSettings().then(checkPermission, crashReporting.reportError),
  };
}
