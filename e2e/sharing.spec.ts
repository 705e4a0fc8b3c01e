import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { signInWithPassword } from './support/signIn';
import { getButton, openViewer, waitForModel } from './support/viewer';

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
  await openViewer(page);
  await getButton(page, 'Dimensions').click();
  await getButton(page, 'Estimated size · Edit').click();
  await page.getByRole('textbox', { name: 'Height in centimetres' }).fill('12,5');
  await getButton(page, 'Save size').click();
  await expect(page.getByText('Size updated')).toBeVisible();
  await getButton(page, 'Close').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export GLB').click();

  await expect(app.getShareSheet()).toContainText('Red Brick.glb');
  expect(await readModelHeight(await download)).toBeCloseTo(0.125, 3);
});

test('an unlisted link opens after sign-in until its owner turns it off', async ({
  app,
  backend,
  page,
}) => {
  test.slow();
  const owner = await backend.createUser();
  const recipient = await backend.createUser();
  const build = await backend.createReadyBuild(owner);
  const ownerLaunch = { user: owner, path: `/b/${build.id}` };

  const url = await test.step('the owner copies and shares the link', async () => {
    await app.launch(ownerLaunch);
    await getButton(page, 'Share link').click();
    await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
    await getButton(page, 'Copy link').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const copiedUrl = await page.evaluate(() => navigator.clipboard.readText());
    await getButton(page.getByRole('dialog'), 'Share link').click();
    await expect(app.getShareSheet()).toContainText(copiedUrl);
    return new URL(copiedUrl);
  });
  expect(url.pathname).toMatch(/^\/s\//);

  await test.step('the recipient signs in and sees the model', async () => {
    await app.launch({ path: url.pathname });
    await signInWithPassword(page, recipient);
    await waitForModel(page);
  });

  await test.step('the owner turns the link off', async () => {
    await app.launch(ownerLaunch);
    await getButton(page, 'Share link').click();
    await getButton(page, 'Turn off this link').click();
    await getButton(page, 'Turn off link').click();
    await expect(page.getByText('Link turned off')).toBeVisible();
    await expect(page.getByText('Share this build')).toBeHidden();
  });

  await app.launch({ user: recipient, path: url.pathname });
  await expect(page.getByText('This link no longer works')).toBeVisible();
});
