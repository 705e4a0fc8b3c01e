import { Platform } from 'react-native';

import type { ArService } from './ArService';
import { ArPlacementView, arViewModule } from '../../../modules/ar-view';

export function createDeviceAr(): ArService {
  return {
    engine: Platform.OS === 'ios' ? 'arkit' : 'arcore',
    SceneView: ArPlacementView,
    getAvailability: () => arViewModule.getAvailability(),
    requestInstall: () => arViewModule.requestInstall(),
  };
}
