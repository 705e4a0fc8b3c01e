import { registerApp } from '~/registerApp';
import { createDeviceAr } from '~/services/ar/deviceAr';
import { createDeviceBilling } from '~/services/billing/deviceBilling';
import { createDeviceServices } from '~/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

const deviceServices = createDeviceServices({
  apiUrl,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerApp({
  ...deviceServices,
  ...createDeviceBilling(deviceServices.api),
  ar: createDeviceAr(),
});
