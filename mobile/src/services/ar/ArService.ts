import type { ComponentType } from 'react';

import type { ArAvailability, ArSceneProps } from '../../../modules/ar-view/ArView.types';

export type * from '../../../modules/ar-view/ArView.types';

export interface ArService {
  /** ARKit loads USDZ; ARCore loads GLB and requires a privacy notice. */
  readonly engine: 'arkit' | 'arcore';
  /** The camera view. Mount it only with camera permission and an `available` engine. */
  readonly SceneView: ComponentType<ArSceneProps>;
  getAvailability(): Promise<ArAvailability>;
  /** Opens the system's prompt to install the engine. Check availability again on return. */
  requestInstall(): Promise<void>;
}
