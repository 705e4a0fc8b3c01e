import Constants from 'expo-constants';

import { registerApp } from '~/registerApp';
import { createDeviceServices } from '~/services/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { createFakeAr } from './ar/fakeAr';
import { createFakeBilling } from './fakeBilling';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const apiUrl = getDevApiUrl(metroHostname);

registerApp({
  ...createDeviceServices({ apiUrl }),
  ...createFakeBilling(apiUrl),
  ar: createFakeAr(),
});
