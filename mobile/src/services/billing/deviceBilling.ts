import { Platform } from 'react-native';

import type { BillingServices } from './BillingService';
import { createAppStoreBilling } from './appStoreBilling';
import { unavailableBilling } from './unavailableBilling';
import { requireAppStoreModule } from '../../../modules/app-store';
import type { ApiClient } from '../api/ApiClient';

/** Google Play sells only through its billing library, which the app does not include. */
export function createDeviceBilling(api: ApiClient): BillingServices {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireAppStoreModule(), api)
    : unavailableBilling;
}
