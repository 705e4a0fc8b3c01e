import { registerApp } from '~/registerApp';
import { createDeviceAr } from '~/services/ar/deviceAr';
import { createDeviceServices } from '~/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

registerApp({
  ...createDeviceServices({ apiUrl, bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY }),
  ar: createDeviceAr(),
});
