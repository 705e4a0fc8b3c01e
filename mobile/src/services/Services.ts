import type { ApiClient } from './api/ApiClient';
import type { AppearanceService } from './appearance/AppearanceService';
import type { ArService } from './ar/ArService';
import type { AuthService } from './auth/AuthService';
import type { BillingServices } from './billing/BillingService';
import type { CameraService } from './camera/CameraService';
import type { CrashReportingService } from './crashReporting/CrashReportingService';
import type { FileService } from './files/FileService';
import type { ModelCache } from './files/modelCache';
import type { NetworkService } from './network/NetworkService';
import type { PhotoService } from './photos/PhotoService';
import type { SharingService } from './sharing/SharingService';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** What the app needs from its environment. The entry point creates these and passes them to `App`. */
export interface Services extends BillingServices {
  api: ApiClient;
  appearance: AppearanceService;
  ar: ArService;
  auth: AuthService;
  camera: CameraService;
  crashReporting: CrashReportingService;
  files: FileService;
  modelCache: ModelCache;
  network: NetworkService;
  photos: PhotoService;
  sharing: SharingService;
  storage: KeyValueStorage;
}
