import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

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

test('an unlisted link opens in a browser and after sign-in, unless its owner turns it off', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.createUser();
  const build = await backend.createReadyBuild(owner, { title: '<i>Red</i> Brick' });
  await app.launch({ user: owner, path: `/b/${build.id}` });

  const revokedUrl = await test.step('the owner turns a link off', async () => {
    await getButton(page, 'Share link').click();
    const copiedUrl = await copyLink(page);
    await getButton(page, 'Turn off this link').click();
    await getButton(page, 'Turn off link').click();
    await expect(page.getByText('Link turned off')).toBeVisible();
    await expect(page.getByText('Share this build')).toBeHidden();
    return copiedUrl;
  });

  const url = await test.step('the owner shares a new link', async () => {
    await getButton(page, 'Share link').click();
    await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
    const copiedUrl = await copyLink(page);
    await getButton(page.getByRole('dialog'), 'Share link').click();
    await expect(app.getShareSheet()).toContainText(copiedUrl);
    return copiedUrl;
  });

  await test.step('a signed-out browser shows the textured model of the new link only', async () => {
    expect((await page.goto(revokedUrl))?.status()).toBe(404);
    await page.goto(url);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('<i>Red</i> Brick');
    await waitForWebModel(page);
    const texture = `document.querySelector('model-viewer').model.materials[0]
      .pbrMetallicRoughness.baseColorTexture.texture`;
    expect(await page.evaluate(`Boolean(${texture})`)).toBe(true);
  });

  await test.step('a recipient signs in to the app and sees the model', async () => {
    await app.launch({ path: new URL(url).pathname });
    await signInWithPassword(page, await backend.createUser());
    await waitForModel(page);
  });
});
