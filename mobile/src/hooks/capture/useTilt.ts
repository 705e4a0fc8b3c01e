import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { getTiltStatus, type PitchRange, type TiltStatus } from '~/utils/capture/tilt';

type Tilt = { pitchDegrees: number; status: TiltStatus };

/** Null until the motion sensor reports, and on a phone without one. Entering `range` vibrates. */
export function useTilt(range: PitchRange): Tilt | null {
  const { camera, crashReporting } = useServices();
  const [tilt, setTilt] = useState<Tilt | null>(null);
  const isInRange = tilt?.status === 'good';

  useEffect(
    () =>
      camera.subscribeToPitch((pitchDegrees) =>
        setTilt((previousTilt) => ({
          pitchDegrees,
          status: getTiltStatus(pitchDegrees, range, previousTilt?.status),
        }))
      ),
    [camera, range]
  );

  useEffect(() => {
    if (isInRange) {
      selectionAsync().catch(crashReporting.reportError);
    }
  }, [crashReporting, isInRange]);

  return tilt;
}
