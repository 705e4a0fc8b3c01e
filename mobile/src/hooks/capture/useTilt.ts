import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useHaptics } from '~/hooks/useHaptics';
import { getTiltStatus, type PitchRange, type TiltStatus } from '~/utils/capture/tilt';

type Tilt = { pitchDegrees: number; status: TiltStatus };

/** Null until the motion sensor reports, and on a phone without one. Entering `range` vibrates. */
export function useTilt(range: PitchRange): Tilt | null {
  const { camera } = useServices();
  const playHaptic = useHaptics();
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
      playHaptic('selection');
    }
  }, [isInRange, playHaptic]);

  return tilt;
}
