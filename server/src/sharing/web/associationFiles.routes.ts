import type { RoutePlugin } from '../../context.js';

/** Android reads these paths from the app's manifest, in mobile/app.config.js. */
const APP_LINK_PATHS = ['/b/*', '/s/*', '/u/*', '/c/*'];

/** The files with which iOS and Android verify that the app may open this server's links. */
export const associationFileRoutes: RoutePlugin = async (app, { context }) => {
  const { APPLICATION_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = context.config;

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
            components: APP_LINK_PATHS.map((path) => ({ '/': path })),
          },
        ],
      },
    }));
  }

  if (ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
};
