export const ar = {
  locked: {
    title: 'See it in your room',
    message: 'AR comes with the Builder and Master plans.',
    action: 'See plans',
  },
  unsupported: {
    title: 'AR not available on this device',
    message: 'You can still see every side of this build in 3D.',
    action: 'Open 3D viewer',
  },
  needs_install: {
    title: 'One more thing for AR',
    message: 'Install or update Google Play Services for AR to place builds in your room.',
    action: 'Install',
  },
  camera_denied: {
    title: 'AR needs the camera',
    message: 'Allow camera access in Settings to see this build in your room.',
    action: 'Open Settings',
  },
  failed: {
    title: "AR couldn't start",
    message: 'Close other apps that use the camera, then try again.',
    action: 'Retry',
  },
  sceneLabel: '{{title}} in your room',
  coaching: {
    searching: {
      title: 'Find a surface',
      message: 'Move your phone slowly over a table or the floor.',
    },
    excessive_motion: { title: 'Slow down', message: 'Move your phone more gently.' },
    insufficient_features: {
      title: 'Not enough detail',
      message: 'Point at a well-lit surface with some pattern or texture.',
    },
    insufficient_light: {
      title: "It's too dark",
      message: 'Turn on a light or move somewhere brighter.',
    },
    interrupted: { title: 'Tracking lost', message: 'Point your phone back to where it was.' },
  },
  placeHint: 'Aim the circle where it should stand',
  surfaceHint: 'Point at a table or the floor',
  place: 'Place here',
  gestureHint: 'Drag to move · twist to turn · pinch\u00A0to\u00A0resize',
  reset: 'Start again',
  turn: 'Turn the model',
  takePhoto: 'Take a photo',
  photoFileName: 'Brickorbit AR.jpg',
  photoFailed: "Couldn't take the photo. Try again.",
  scale: {
    lifeSize: 'Life size · 100%',
    percent: '{{percent, number}}%',
    label: 'Scale, {{value}}',
    title: 'Scale',
    height: '{{value}} cm tall',
  },
  arcoreNotice:
    'This application runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the',
  arcorePolicy: 'Google Privacy Policy',
} as const;
