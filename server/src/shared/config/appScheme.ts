/** The URL scheme that the phone app registers. */
export const APP_SCHEME = 'brickorbit';
