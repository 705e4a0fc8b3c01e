const { version } = require('./package.json');

const APPLICATION_ID = 'com.brickorbit.app';
const DARK_BACKGROUND_COLOR = '#0B0F17';
const CAMERA_PERMISSION =
  'Brickorbit uses the camera to photograph your builds and to place them in your room.';

/** Paths of the server's share pages. src/utils/parseDeepLink.ts reads each one. */
const LINK_PATH_PREFIXES = ['/b/', '/s/', '/u/', '/c/'];

// Universal links and app links are verified over HTTPS only, so an HTTP server gets none.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Brickorbit',
  slug: 'brickorbit',
  scheme: 'brickorbit',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Brickorbit saves the AR photos you choose to keep.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // expo-sensors declares this permission for its pedometer, which the app does not use.
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Brickorbit opens the photos you choose for a build or your profile.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Brickorbit uses the tilt of your phone to guide each photo.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: DARK_BACKGROUND_COLOR,
      },
    ],
  ],
};
