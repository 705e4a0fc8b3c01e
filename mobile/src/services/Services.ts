import type { ApiClient } from './api/ApiClient';
import type { ArService } from './ar/ArService';
import type { AuthService } from './auth/AuthService';
import type { CrashReportingService } from './crashReporting/CrashReportingService';
import type { FileService } from './files/FileService';
import type { ModelCache } from './files/modelCache';
import type { NetworkService } from './network/NetworkService';
import type { SharingService } from './sharing/SharingService';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** What the app needs from its environment. The entry point creates these and passes them to `App`. */
export interface Services {
  api: ApiClient;
  ar: ArService;
  auth: AuthService;
  crashReporting: CrashReportingService;
  files: FileService;
  modelCache: ModelCache;
  network: NetworkService;
  sharing: SharingService;
  storage: KeyValueStorage;
}
