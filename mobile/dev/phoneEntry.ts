import Constants from 'expo-constants';

import { registerApp } from '~/registerApp';
import { createDeviceServices } from '~/services/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { createFakeAr } from './ar/fakeAr';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

registerApp({
  ...createDeviceServices({ apiUrl: getDevApiUrl(metroHostname) }),
  ar: createFakeAr(),
});
