import type { ArService } from '~/services/ar/ArService';

import { FakeArSceneView } from './FakeArSceneView';
import { getPreviewControls, setPreviewControls } from '../previewControls';

/** Draws the model on a simulated table. See arControls.ts for the states that it can enter. */
export function createFakeAr(): ArService {
  return {
    // Like ARCore, the simulation loads the GLB.
    engine: 'arcore',
    SceneView: FakeArSceneView,
    getAvailability: async () => getPreviewControls().arAvailability,
    requestInstall: async () => setPreviewControls({ arAvailability: 'available' }),
  };
}
