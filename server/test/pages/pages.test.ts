import { describe, expect, it } from 'vitest';

import { createBrowser } from '../support/authFactories.js';
import { createPublishedBuild } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpTestServer({
  OPERATOR_NAME: 'Studs & Co',
  SUPPORT_EMAIL: 'help@example.com',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  WEB_CLIENT_ORIGINS: 'https://client.example',
});

function openPage(url) {
  return createBrowser(server.app).sendRequest(url);
}

describe('pages', () => {
  it.each(['/terms', '/privacy', '/support'])(
    'names the operator and its contact at %s',
    async (path) => {
      const { body } = await openPage(path);

      expect(body).toContain('Studs &amp; Co');
      expect(body).toContain('mailto:help@example.com');
    }
  );

  it.each([
    '/unknown',
    '/b/truncated-id',
    '/s/unknown',
    '/u/nobody',
    '/u/%00',
    '/assets/missing.css',
  ])('shows the not-found page at %s', async (path) => {
    const response = await openPage(path);

    expect(response.statusCode).toBe(404);
    expect(response.body).toContain('<h1>Page not found</h1>');
  });

  it.each(['/', '/terms', '/forgot-password', '/s/token1', '/u/mira'])(
    'serves every resource that %s loads',
    async (path) => {
      await createPublishedBuild(server, await createUser(server, { handle: 'mira' }), {
        linkToken: 'token1',
      });
      const { body } = await openPage(path);
      const urls = Array.from(
        body.matchAll(/(?:<link [^>]*href|\ssrc)="([^"]+)"/g),
        ([, url]) => new URL(url, 'http://localhost:3000')
      );

      const responses = await Promise.all(urls.map((url) => openPage(url.pathname + url.search)));

      expect(new Set(urls.map(({ host }) => host))).toEqual(new Set(['localhost:3000']));
      expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
    }
  );

  it('serves model-viewer compressed and cacheable', async () => {
    const response = await server.app.inject({
      url: '/assets/scripts/model-viewer.min.js',
      headers: { 'accept-encoding': 'gzip, br' },
    });

    expect(response.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=86400',
    });
  });
});

describe('association files', () => {
  it('associates the share paths, and no sign-in path, with the iOS app', async () => {
    const response = await server.app.inject('/.well-known/apple-app-site-association');

    expect(response.json().applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.com.brickorbit.app'],
        components: [{ '/': '/b/*' }, { '/': '/s/*' }, { '/': '/u/*' }, { '/': '/c/*' }],
      },
    ]);
  });

  it('associates the server with the configured Android signing certificate', async () => {
    const response = await server.app.inject('/.well-known/assetlinks.json');

    expect(response.json()[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.brickorbit.app',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});

describe('CORS', () => {
  it.each([
    ['https://client.example', 'https://client.example'],
    ['https://other.example', undefined],
  ])('answers a preflight request from %s with the allowed origin %s', async (origin, expected) => {
    const response = await server.app.inject({
      method: 'OPTIONS',
      url: '/me',
      headers: { origin, 'access-control-request-method': 'DELETE' },
    });

    expect(response.headers['access-control-allow-origin']).toBe(expected);
  });
});
