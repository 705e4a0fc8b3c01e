// The end-to-end tests write these keys before the page loads.

/** In sessionStorage: the JSON of the preview controls. */
export const PREVIEW_CONTROLS_KEY = 'previewControls';

/** In localStorage: prefixes every key of the secure storage stand-in. */
export const SECURE_KEY_PREFIX = 'secure.';
