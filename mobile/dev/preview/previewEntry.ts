import { maybeCompleteAuthSession } from 'expo-web-browser';

import { PREVIEW_CONTROLS_KEY } from './storageKeys';
import { setPreviewControls, subscribeToPreviewControls } from '../previewControls';

declare function CanvasKitInit(): Promise<unknown>;

function exposePreviewControls(): void {
  setPreviewControls(JSON.parse(sessionStorage.getItem(PREVIEW_CONTROLS_KEY) ?? '{}'));
  subscribeToPreviewControls((controls) =>
    sessionStorage.setItem(PREVIEW_CONTROLS_KEY, JSON.stringify(controls))
  );
  Object.assign(globalThis, { setPreviewControls });
}

async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}

async function startPreview(): Promise<void> {
  exposePreviewControls();
  // Skia reads the CanvasKit global when it is evaluated, so the app is required afterwards.
  await loadCanvasKit();
  require('./registerPreviewApp').registerPreviewApp();
}

// The sign-in popup is redirected to this page too. It only hands the result to its opener.
if (maybeCompleteAuthSession().type !== 'success') {
  void startPreview();
}
