import { Camera, type PermissionResponse } from 'expo-camera';
import { DeviceMotion } from 'expo-sensors';
import { Linking } from 'react-native';

import type { CameraPermission, CameraService } from './CameraService';
import { DeviceViewfinder } from './DeviceViewfinder';
import { computePitch } from './computePitch';

const MOTION_INTERVAL_MS = 100;

function toPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

export function createDeviceCamera(): CameraService {
  return {
    Viewfinder: DeviceViewfinder,
    getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    subscribeToPitch(listener) {
      DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
      const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
        // Android's first events can lack the field.
        if (accelerationIncludingGravity) {
          listener(computePitch(accelerationIncludingGravity));
        }
      });
      return () => subscription.remove();
    },
  };
}
