import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { builds } from '../../src/shared/database/tables/builds.js';
import { createBrowser } from '../support/authFactories.js';
import { createPublishedBuild, createReadyBuild } from '../support/buildFactories.js';
import { createListedBuilds } from '../support/communityFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const MARKUP = '"></title><script>x()</script>';

function openPage(url) {
  return createBrowser(server.app).sendRequest(url);
}

/** Returns undefined when the page's model-viewer element has no such attribute. */
function getViewerAttribute({ body }, name) {
  return new RegExp(`<model-viewer[^>]*\\s${name}="([^"]*)"`).exec(body)?.[1];
}

async function createLinkedBuild(ownerOverrides = {}) {
  const owner = await createUser(server, ownerOverrides);
  return { owner, build: await createReadyBuild(server, owner, { linkToken: 'token1' }) };
}

describe('build page', () => {
  it('serves the model of an unlisted link to a signed-out browser', async () => {
    await createLinkedBuild();

    const page = await openPage('/s/token1');

    const model = await openPage(getViewerAttribute(page, 'src'));
    expect(model.headers['content-type']).toBe('model/gltf-binary');
  });

  it('excludes an unlisted link, but not a public one, from search engines', async () => {
    const build = await createPublishedBuild(server, await createUser(server), {
      linkToken: 'token1',
    });

    expect((await openPage('/s/token1')).body).toContain('noindex');
    expect((await openPage(`/b/${build.id}`)).body).not.toContain('noindex');
  });

  it('omits the source photos and the private collection of a published build', async () => {
    const owner = await createUser(server);
    const collection = await createCollection(server, owner, { name: 'Secret shelf' });
    const build = await createPublishedBuild(server, owner, {
      showPhotos: true,
      collectionId: collection.id,
    });

    const page = await openPage(`/b/${build.id}`);

    expect(page.statusCode).toBe(200);
    expect(page.body).not.toMatch(new RegExp(`/media/photo/|Secret shelf|${collection.id}`));
  });

  it('returns 404 at the public path of an unpublished build', async () => {
    const { build } = await createLinkedBuild();

    expect((await openPage(`/b/${build.id}`)).statusCode).toBe(404);
    expect((await openPage(`/b/${build.id}/preview.jpg`)).statusCode).toBe(404);
  });

  it.each([
    [
      'the link is revoked',
      ({ owner, build }) => server.sendRequest(owner, 'DELETE', `/builds/${build.id}/share-link`),
    ],
    ['the build is hidden', () => server.context.database.update(builds).set({ hidden: true })],
    [
      'the build is deleted',
      ({ owner, build }) => server.sendRequest(owner, 'DELETE', `/builds/${build.id}`),
    ],
    ['the account is deleted', ({ owner }) => server.sendRequest(owner, 'DELETE', '/me')],
  ])('stops serving the page, model and preview image when %s', async (_name, endSharing) => {
    const rows = await createLinkedBuild();
    const modelUrl = getViewerAttribute(await openPage('/s/token1'), 'src');

    await endSharing(rows);

    expect((await openPage('/s/token1')).body).toContain('<h1>Page not found</h1>');
    expect((await openPage(modelUrl)).statusCode).toBe(404);
    expect((await openPage('/s/token1/preview.jpg')).statusCode).toBe(404);
  });

  it('names an opaque 1200 by 630 JPEG as its preview image', async () => {
    await createLinkedBuild();
    const [, imageUrl] = /"og:image" content="([^"]+)"/.exec((await openPage('/s/token1')).body);

    const response = await openPage(imageUrl);

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
      hasAlpha: false,
    });
  });
});

describe('AR on the build page', () => {
  it('offers the stored USDZ when the owner has a paid plan', async () => {
    await createLinkedBuild({ plan: 'builder' });

    const page = await openPage('/s/token1');

    expect(page.body).toContain('View in your room');
    const usdz = await openPage(getViewerAttribute(page, 'ios-src'));
    expect(usdz.headers['content-type']).toBe('model/vnd.usdz+zip');
  });

  it.each([
    ['free', {}],
    ['expired', { plan: 'master', planExpiresAt: new Date('2020-01-01') }],
  ])("is absent when the owner's plan is %s", async (_name, ownerOverrides) => {
    await createLinkedBuild(ownerOverrides);

    const page = await openPage('/s/token1?ar=150');

    expect(page.statusCode).toBe(200);
    expect(page.body).not.toMatch(/View in your room|ar-modes|\.usdz/);
  });

  it("applies the sender's scale to the model and to the app link", async () => {
    await createLinkedBuild({ plan: 'builder' });

    const page = await openPage('/s/token1?ar=150');

    expect(getViewerAttribute(page, 'scale')).toBe('1.5 1.5 1.5');
    expect(getViewerAttribute(page, 'ios-src')).toBeUndefined();
    expect(page.body).toContain('href="brickorbit://s/token1?ar=150"');
  });

  it.each(['0', '1e9', 'large'])('opens at life size when the scale is %s', async (scale) => {
    await createLinkedBuild({ plan: 'builder' });

    const page = await openPage(`/s/token1?ar=${scale}`);

    expect(page.statusCode).toBe(200);
    expect(getViewerAttribute(page, 'scale')).toBeUndefined();
  });
});

describe('profile and collection pages', () => {
  it.each(['u', 'c'])('lists only published, visible builds at /%s', async (prefix) => {
    const owner = await createUser(server, { handle: 'mira' });
    const { id: collectionId } = await createCollection(server, owner, { visibility: 'public' });
    await createPublishedBuild(server, owner, { title: 'Published crane', collectionId });
    await createPublishedBuild(server, owner, {
      title: 'Hidden crane',
      collectionId,
      hidden: true,
    });
    await createReadyBuild(server, owner, { title: 'Private crane', collectionId });

    const page = await openPage({ u: '/u/mira', c: `/c/${collectionId}` }[prefix]);

    expect(page.body.match(/\w+ crane/g)).toEqual(['Published crane']);
  });

  it('links to older builds when a profile has more than one page', async () => {
    const owner = await createUser(server, { handle: 'mira' });
    await createListedBuilds(server, owner, 1, { title: 'Oldest crane' });
    await createListedBuilds(server, owner, 20);
    const [, nextQuery] = /href="([^"]+)" rel="next"/.exec((await openPage('/u/mira')).body);

    const page = await openPage(`/u/mira${nextQuery}`);

    expect(page.body).toContain('Oldest crane');
  });

  it('returns 404 for a private collection', async () => {
    const collection = await createCollection(server, await createUser(server));

    expect((await openPage(`/c/${collection.id}`)).statusCode).toBe(404);
  });
});

describe("users' text", () => {
  it.each(['b', 'u', 'c'])('stays text at /%s', async (prefix) => {
    const owner = await createUser(server, { handle: 'mira', displayName: MARKUP, bio: MARKUP });
    const { id: collectionId } = await createCollection(server, owner, {
      name: MARKUP,
      visibility: 'public',
    });
    const build = await createPublishedBuild(server, owner, {
      title: MARKUP,
      description: MARKUP,
      setNumber: MARKUP,
      collectionId,
    });

    const page = await openPage(
      { b: `/b/${build.id}`, u: '/u/mira', c: `/c/${collectionId}` }[prefix]
    );

    expect(page.body).toContain(
      '<h1>&quot;&gt;&lt;/title&gt;&lt;script&gt;x()&lt;/script&gt;</h1>'
    );
    expect(page.body).not.toContain('<script>');
  });
});
