import { useEffect, useRef, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useIsAppActive } from '~/hooks/app/useIsAppActive';

export type ArAccessStatus =
  'checking' | 'granted' | 'unsupported' | 'needs_install' | 'camera_denied' | 'failed';

export interface ArAccess {
  status: ArAccessStatus;
  installEngine: () => void;
  openSettings: () => void;
  checkAgain: () => void;
  reportFailure: (error: unknown) => void;
}

/**
 * Checks device support and then camera permission, once `isEnabled`. It checks again whenever the
 * app returns to the foreground, since both are changed outside the app.
 */
export function useArAccess(isEnabled: boolean): ArAccess {
  const { ar, camera, crashReporting } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<ArAccessStatus>('checking');
  const [checkCount, setCheckCount] = useState(0);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isEnabled || !isAppActive) {
      return undefined;
    }
    async function checkAccess(): Promise<ArAccessStatus> {
      const availability = await ar.getAvailability();
      if (availability !== 'available') {
        return availability;
      }
      // Closing the prompt itself returns the app to the foreground, which must not prompt again.
      const permission = hasPromptedRef.current
        ? camera.getPermission()
        : camera.requestPermission();
      hasPromptedRef.current = true;
      return (await permission) === 'granted' ? 'granted' : 'camera_denied';
    }

    let isCurrent = true;
    void checkAccess()
      .catch((error): ArAccessStatus => {
        crashReporting.reportError(error);
        return 'failed';
      })
      .then((checkedStatus) => isCurrent && setStatus(checkedStatus));
    return () => {
      isCurrent = false;
    };
  }, [ar, camera, checkCount, crashReporting, isAppActive, isEnabled]);

  const checkAgain = (): void => setCheckCount((count) => count + 1);

  function reportFailure(error: unknown): void {
    crashReporting.reportError(error);
    setStatus('failed');
  }

  return {
    status,
    installEngine: () => ar.requestInstall().then(checkAgain, reportFailure),
    openSettings: () => camera.openSettings().then(checkAgain, reportFailure),
    checkAgain,
    reportFailure,
  };
}
