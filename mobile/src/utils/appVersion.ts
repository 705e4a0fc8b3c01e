import packageManifest from '../../package.json';

/** app.config.js gives the native builds the same version. */
export const APP_VERSION: string = packageManifest.version;
