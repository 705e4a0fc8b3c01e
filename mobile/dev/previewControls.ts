import { DEFAULT_AR_CONTROLS, type ArControls } from './ar/arControls';
import { type BillingControls, DEFAULT_BILLING_CONTROLS } from './billingControls';
import { type CameraControls, DEFAULT_CAMERA_CONTROLS } from './camera/cameraControls';

/**
 * Everything that steers the stand-ins. Change it from
 * - the preview's browser console: `setPreviewControls({ isOnline: false })`, kept for that tab;
 * - Playwright: `await app.setControls({ isOnline: false })`;
 * - Jest: `setPreviewControls({ isOnline: false })`, reset before each test.
 *
 * Values must be JSON.
 */
export interface PreviewControls extends ArControls, BillingControls, CameraControls {
  /** Overrides the server's address. Read once, when the page loads. */
  apiUrl: string | null;
  /** While false, the network stand-in reports offline, and requests and downloads fail. */
  isOnline: boolean;
}

export const DEFAULT_PREVIEW_CONTROLS: PreviewControls = {
  ...DEFAULT_AR_CONTROLS,
  ...DEFAULT_BILLING_CONTROLS,
  ...DEFAULT_CAMERA_CONTROLS,
  apiUrl: null,
  isOnline: true,
};

type Listener = (controls: PreviewControls) => void;

const listeners = new Set<Listener>();
let controls = DEFAULT_PREVIEW_CONTROLS;

export function getPreviewControls(): PreviewControls {
  return controls;
}

export function setPreviewControls(changes: Partial<PreviewControls>): void {
  controls = { ...controls, ...changes };
  listeners.forEach((listener) => listener(controls));
}

/** Returns the function that unsubscribes. */
export function subscribeToPreviewControls(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
