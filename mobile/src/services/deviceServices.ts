import type { Services } from './Services';
import { createApiClient } from './api/axiosApiClient';
import { deviceAppearance } from './appearance/deviceAppearance';
import { createDeviceAuth } from './auth/deviceAuth';
import type { BillingServices } from './billing/BillingService';
import { createDeviceCamera } from './camera/deviceCamera';
import { createBugsnagCrashReporting } from './crashReporting/bugsnagCrashReporting';
import { createDeviceFiles } from './files/deviceFiles';
import { createModelCache } from './files/modelCache';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDevicePhotos } from './photos/devicePhotos';
import { createDeviceSharing } from './sharing/deviceSharing';
import { plainStorage } from './storage/plainStorage';
import { secureStorage } from './storage/secureStorage';

interface DeviceSettings {
  apiUrl: string;
  bugsnagApiKey?: string;
}

/** Every service but those on the app's own native modules, which the entry point adds. */
export function createDeviceServices({
  apiUrl,
  bugsnagApiKey,
}: DeviceSettings): Omit<Services, 'ar' | keyof BillingServices> {
  const baseUrl = new URL(apiUrl).origin;
  // Configuring NetInfo drops its listeners, so it comes before Bugsnag adds one.
  const network = createDeviceNetwork(baseUrl);
  const crashReporting = createBugsnagCrashReporting(bugsnagApiKey);
  const files = createDeviceFiles();

  return {
    api: createApiClient({ baseUrl, secureStorage, crashReporting }),
    appearance: deviceAppearance,
    auth: createDeviceAuth(baseUrl),
    camera: createDeviceCamera(),
    crashReporting,
    files,
    modelCache: createModelCache({ fileStore: files.cache, storage: plainStorage }),
    network,
    photos: createDevicePhotos(files),
    sharing: createDeviceSharing(files.cache),
    storage: plainStorage,
  };
}
