import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { createListedBuild } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

// NUL, lone surrogates, characters that fold to nothing or to several words, and SQL syntax.
const EDGE_CASE_TEXTS = [
  '\0',
  '\ud800',
  '\udfff',
  '\u0301',
  '\u200d',
  '\ufdfa',
  ...'%_\'"\\{},@ $',
];

const plainText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...EDGE_CASE_TEXTS),
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.string({ maxLength: 2 })
  ),
});
const cursorText = fc
  .tuple(fc.oneof(fc.maxSafeInteger(), fc.nat(), plainText), fc.oneof(fc.uuid(), plainText))
  .map((fields) => Buffer.from(fields.join('_')).toString('base64url'));

/** Unlike `encodeURIComponent`, encodes a lone surrogate, as the invalid UTF-8 of U+D800. */
function encodeText(text) {
  return text
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function assertNoServerError(sendText) {
  return fc.assert(
    fc.asyncProperty(fc.oneof(plainText, cursorText), async (text) => {
      expect((await sendText(text)).statusCode).toBeLessThan(500);
    }),
    {
      seed: 4,
      numRuns: 50,
      examples: [...EDGE_CASE_TEXTS, '\ufdfa'.repeat(40)].map((text) => [text]),
    }
  );
}

describe('arbitrary text', () => {
  let user;
  let build;

  beforeEach(async () => {
    user = await createUser(server, { handle: 'mira', isModerator: true });
    build = await createListedBuild(server, await createUser(server));
    await createListedBuild(server, user);
  });

  it.each([
    '/search?q=TEXT',
    '/search?q=TEXT&type=builders',
    '/search?q=a&theme=TEXT&type=TEXT',
    '/search?q=a&cursor=TEXT',
    '/search?q=a&type=builders&cursor=TEXT',
    '/feed?cursor=TEXT',
    '/feed?following=true&cursor=TEXT',
    '/feed?following=TEXT',
    '/themes/TEXT',
    '/handles/availability?handle=TEXT',
    '/users/TEXT',
    '/users/mira/builds?cursor=TEXT',
    '/users/mira/followers?cursor=TEXT',
    '/moderation/reports?cursor=TEXT',
    '/builds?cursor=TEXT',
    '/share-links/TEXT',
    '/media/TEXT?grant=TEXT',
    '/b/TEXT',
    '/s/TEXT',
    '/u/TEXT',
    '/c/TEXT',
  ])('never causes a 5xx in GET %s', async (route) => {
    await assertNoServerError((text) =>
      server.sendRequest(user, 'GET', route.replaceAll('TEXT', encodeText(text)))
    );
  });

  it.each([
    ['handle', 'PUT', '/me/profile'],
    ['displayName', 'PUT', '/me/profile'],
    ['bio', 'PUT', '/me/profile'],
    ['userId', 'POST', '/follows'],
    ['userId', 'POST', '/blocks'],
    ['buildId', 'POST', '/reports'],
    ['linkToken', 'POST', '/reports'],
  ])('never causes a 5xx as %s in %s %s', async (field, method, path) => {
    const validFields = { handle: 'mira', displayName: 'Mira', buildId: build.id, reason: 'spam' };

    await assertNoServerError((text) =>
      server.sendRequest(user, method, path, { ...validFields, [field]: text })
    );
  });
});
