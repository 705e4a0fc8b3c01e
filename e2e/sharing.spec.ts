import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { ShareLink } from '~/store/api';

import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { signInWithPassword } from './support/signIn';
import { copyLink, waitForModel, waitForWebModel } from './support/viewer';

const GLB_JSON_OFFSET = 20;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function readModelHeight(download: Download): Promise<number> {
  const glb = await readFile(await download.path());
  const json = glb.subarray(GLB_JSON_OFFSET, GLB_JSON_OFFSET + glb.readUInt32LE(12));
  const { accessors, meshes } = JSON.parse(json.toString());
  return accessors[meshes[0].primitives[0].attributes.POSITION].max[1];
}

async function createSharedBuild(backend: Backend, title = 'Red Brick') {
  const owner = await backend.createUser();
  const build = await backend.createReadyBuild(owner, { title });
  const { url } = await backend.sendRequest<ShareLink>(
    owner,
    `POST /builds/${build.id}/share-link`
  );
  return { owner, build, url, linkPath: new URL(url).pathname };
}

test('acceptance 7: Export GLB offers a Builder a .glb file, at the corrected size', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ plan: 'builder' });
  const build = await backend.createReadyBuild(user, { title: 'Red Brick' });
  await app.launch({ user, path: `/b/${build.id}` });
  await page.getByText('cm, estimated').click();
  await page.getByRole('textbox', { name: 'Height in centimetres' }).fill('12,5');
  await getButton(page, 'Save size').click();
  await expect(page.getByText('Size updated')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export GLB').click();

  await expect(app.getShareSheet()).toContainText('Red Brick.glb');
  expect(await readModelHeight(await download)).toBeCloseTo(0.125, 3);
});

test('the owner copies and shares an unlisted link', async ({ app, backend, page }) => {
  const owner = await backend.createUser();
  const build = await backend.createReadyBuild(owner);
  await app.launch({ user: owner, path: `/b/${build.id}` });

  await getButton(page, 'Share link').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  const copiedUrl = await copyLink(page);
  await getButton(page.getByRole('dialog'), 'Share link').click();

  await expect(app.getShareSheet()).toContainText(copiedUrl);
  expect(new URL(copiedUrl).pathname).toMatch(/^\/s\//);
});

test('an unlisted link shows the textured model in a signed-out browser', async ({
  backend,
  page,
}) => {
  const { url } = await createSharedBuild(backend, '<i>Red</i> Brick');

  await page.goto(url);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<i>Red</i> Brick');
  await waitForWebModel(page);
  const texture = `document.querySelector('model-viewer').model.materials[0]
    .pbrMetallicRoughness.baseColorTexture.texture`;
  expect(await page.evaluate(`Boolean(${texture})`)).toBe(true);
});

test('an unlisted link shows the model in the app after sign-in', async ({
  app,
  backend,
  page,
}) => {
  const { linkPath } = await createSharedBuild(backend);
  await app.launch({ path: linkPath });

  await signInWithPassword(page, await backend.createUser());

  await waitForModel(page);
  await expect(page.getByRole('img', { name: /^3D model of Red Brick/ })).toBeVisible();
});

test('an unlisted link stops working when its owner turns it off', async ({
  app,
  backend,
  page,
}) => {
  const { owner, build, url, linkPath } = await createSharedBuild(backend);
  await app.launch({ user: owner, path: `/b/${build.id}` });

  await getButton(page, 'Share link').click();
  await getButton(page, 'Turn off this link').click();
  await getButton(page, 'Turn off link').click();
  await expect(page.getByText('Link turned off')).toBeVisible();
  await expect(page.getByText('Share this build')).toBeHidden();

  await test.step('sharing again gives a working link', async () => {
    await getButton(page, 'Share link').click();
    expect((await page.request.get(await copyLink(page))).status()).toBe(200);
  });
  expect((await page.goto(url))?.status()).toBe(404);
  await app.launch({ user: await backend.createUser(), path: linkPath });
  await expect(page.getByText('This link no longer works')).toBeVisible();
});
