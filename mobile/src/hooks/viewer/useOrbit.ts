import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OrbitController } from '~/viewer/OrbitController';

/** The controller outlives GL contexts, so the pose survives backgrounding and resizing. */
export function useOrbit(): OrbitController {
  const isMotionReduced = useReducedMotion();
  const [orbit] = useState(() => new OrbitController(isMotionReduced));
  return orbit;
}
