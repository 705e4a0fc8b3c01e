import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { SMALL_PHONE } from './support/phones';
import { dragFingers } from './support/touch';
import {
  countDrawCalls,
  countLiveGlContexts,
  installGlProbe,
  measureBrick,
  openViewer,
  waitForModel,
} from './support/viewer';

test.beforeEach(async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user, { description: 'A red brick. '.repeat(35) });
  await installGlProbe(page);
  await app.launch({ user, path: `/b/${build.id}` });
  await waitForModel(page);
});

test('the viewer follows touch gestures and draws only while the model moves', async ({ page }) => {
  await openViewer(page);
  const home = await measureBrick(page);

  await test.step('a pinch zooms out no further than the limit', async () => {
    await dragFingers(
      page,
      { from: [35, 400], to: [175, 400] },
      { from: [355, 400], to: [215, 400] }
    );
    expect((await measureBrick(page)).width / home.width).toBeCloseTo(0.6, 1);
  });

  await test.step('two fingers pan', async () => {
    await dragFingers(
      page,
      { from: [140, 400], to: [140, 300] },
      { from: [250, 400], to: [250, 300] }
    );
    expect((await measureBrick(page)).centerY).toBeLessThan(home.centerY - 70);
  });

  await test.step('reset restores the opening view', async () => {
    await getButton(page, 'Reset view').click();
    await expect.poll(() => measureBrick(page)).toEqual(home);
  });

  await test.step('a drag from the screen edge rotates instead of navigating back', async () => {
    await dragFingers(page, { from: [4, 400], to: [114, 400] });
    expect((await measureBrick(page)).width).toBeLessThan(0.75 * home.width);
  });

  await test.step('only the turntable keeps drawing', async () => {
    expect(await countDrawCalls(page)).toBe(0);
    await getButton(page, 'Turntable').click();
    expect(await countDrawCalls(page)).toBeGreaterThan(0);
  });
});

test('the viewer still draws after 20 visits and leaks no GL context', async ({ page }) => {
  test.slow();
  await page.setViewportSize(SMALL_PHONE.viewport);
  for (let visitCount = 1; visitCount < 20; visitCount++) {
    await openViewer(page);
    await getButton(page, 'Close').click();
  }

  await openViewer(page);

  expect((await measureBrick(page)).width).toBeGreaterThan(200);
  await expect.poll(() => countLiveGlContexts(page)).toBe(1);
});

test('the preview rotates on a horizontal drag and scrolls the page on a vertical one', async ({
  page,
}) => {
  const preview = page.getByRole('img', { name: /^3D model of/ });
  const initialTop = (await preview.boundingBox())?.y ?? 0;
  const home = await measureBrick(page);

  await dragFingers(page, { from: [100, 250], to: [215, 250] });
  const rotated = await measureBrick(page);
  await dragFingers(page, { from: [195, 320], to: [195, 150] });

  expect(rotated.width).toBeLessThan(0.75 * home.width);
  await expect.poll(async () => (await preview.boundingBox())?.y).toBeLessThan(initialTop);
  expect(await measureBrick(page)).toEqual(rotated);
});
