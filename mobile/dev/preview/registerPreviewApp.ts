import { getAdapter } from 'axios';

import { registerApp } from '~/registerApp';
import { createApiClient } from '~/services/api/axiosApiClient';
import { createDeviceAuth } from '~/services/auth/deviceAuth';
import { createModelCache } from '~/services/files/modelCache';
import { createDevicePhotos } from '~/services/photos/devicePhotos';
import { plainStorage } from '~/services/storage/plainStorage';

import { previewCrashReporting } from './previewCrashReporting';
import { previewFiles } from './previewFiles';
import { previewSecureStorage } from './previewSecureStorage';
import { previewSharing } from './previewSharing';
import { getDevApiUrl } from '../apiUrl';
import { createFakeAr } from '../ar/fakeAr';
import { SampleViewfinder } from '../camera/SampleViewfinder';
import { createFakeCamera } from '../camera/fakeCamera';
import { createFakeBilling } from '../fakeBilling';
import { addOfflineControl, fakeNetwork } from '../fakeNetwork';
import { getPreviewControls } from '../previewControls';

export function registerPreviewApp(): void {
  const baseUrl = getPreviewControls().apiUrl ?? getDevApiUrl(location.hostname);

  registerApp({
    ...createFakeBilling(baseUrl),
    api: createApiClient({
      baseUrl,
      secureStorage: previewSecureStorage,
      crashReporting: previewCrashReporting,
      adapter: addOfflineControl(getAdapter('xhr')),
    }),
    appearance: {
      setNativeAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    ar: createFakeAr(),
    auth: createDeviceAuth(baseUrl),
    camera: createFakeCamera(SampleViewfinder),
    crashReporting: previewCrashReporting,
    files: previewFiles,
    modelCache: createModelCache({ fileStore: previewFiles.cache, storage: plainStorage }),
    network: fakeNetwork,
    photos: createDevicePhotos(previewFiles),
    sharing: previewSharing,
    storage: plainStorage,
  });
}
