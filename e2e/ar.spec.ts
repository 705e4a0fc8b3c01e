import type { ShareLink } from '~/store/api';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dragFingers } from './support/touch';
import { installGlProbe, measureBrick, placeModel } from './support/viewer';

const controls = { arSearchDurationMs: 0 };

test('acceptance 6: View in AR opens the Paywall for a Free user', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ plan: 'free' });
  const build = await backend.createReadyBuild(user);
  await app.launch({ user, path: `/b/${build.id}` });

  await getButton(page, 'View in AR, locked').click();

  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible();
});

test('AR leads from a denied camera to a placed, adjusted and photographed model', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ plan: 'builder' });
  const build = await backend.createReadyBuild(user);
  await installGlProbe(page);
  await app.launch({
    user,
    path: `/b/${build.id}`,
    controls: {
      ...controls,
      arAvailability: 'unsupported',
      isCameraAllowed: false,
      hasArSurface: false,
    },
  });

  await test.step('an unsupported device shows a message', async () => {
    await getButton(page, 'View in AR').click();
    await expect(page.getByText('AR not available on this device')).toBeVisible();
    await getButton(page, 'Close').click();
    await app.setControls({ arAvailability: 'available' });
  });

  await test.step('allowing the camera starts the surface search', async () => {
    await getButton(page, 'View in AR').click();
    await getButton(page, 'Open Settings').click();
    await expect(page.getByText('Find a surface')).toBeVisible();
    await app.setControls({ hasArSurface: true });
  });

  await placeModel(page);
  const placed = await measureBrick(page);

  await test.step('a twist turns the model', async () => {
    await dragFingers(
      page,
      { from: [95, 300], to: [138, 382] },
      { from: [295, 300], to: [252, 218] }
    );
    await expect
      .poll(async () => (await measureBrick(page)).width)
      .toBeLessThan(0.8 * placed.width);
  });

  await test.step('a drag moves the model', async () => {
    await dragFingers(page, { from: [195, 450], to: [195, 570] });
    expect((await measureBrick(page)).centerY).toBeGreaterThan(placed.centerY + 70);
  });

  await test.step('a pinch resizes the model', async () => {
    await dragFingers(
      page,
      { from: [165, 300], to: [15, 300] },
      { from: [225, 300], to: [375, 300] }
    );
    // The factor counts from where the gesture is recognised, so it is below 6.
    await expect(page.getByRole('button', { name: /^Scale, [2-5]\d\d%$/ })).toBeVisible();
  });

  await test.step('the shutter shares a photo', async () => {
    await getButton(page, 'Take a photo').click();
    await expect(app.getShareSheet()).toContainText('Brickorbit AR.jpg');
    await getButton(page, 'Close share sheet').click();
  });

  await test.step('lost tracking is explained', async () => {
    await app.setControls({ arTrackingState: 'interrupted' });
    await expect(page.getByText('Tracking lost')).toBeVisible();
    await app.setControls({ arTrackingState: 'normal' });
  });

  await test.step('starting again undoes every adjustment', async () => {
    await getButton(page, 'Start again').click();
    await placeModel(page);
    await expect.poll(() => measureBrick(page)).toEqual(placed);
  });
});

test("a link shared from AR opens at the sender's scale if the recipient's plan has AR", async ({
  app,
  backend,
  page,
}) => {
  const sender = await backend.createUser({ plan: 'master' });
  const recipient = await backend.createUser({ plan: 'builder' });
  const build = await backend.createReadyBuild(sender);
  const { url } = await backend.sendRequest<ShareLink>(
    sender,
    `POST /builds/${build.id}/share-link`
  );
  const linkPath = `${new URL(url).pathname}?ar=200`;

  await test.step('the link carries the current scale', async () => {
    await app.launch({ user: sender, path: `/b/${build.id}?ar=50`, controls });
    await placeModel(page);
    await getButton(page, 'Scale, 50%').click();
    await page.getByRole('radio', { name: /^200%/ }).click();
    await getButton(page, 'Share link').click();
    await expect(getButton(page, 'Copy link')).toContainText(linkPath);
  });

  await test.step('a Builder lands in AR', async () => {
    await app.launch({ user: recipient, path: linkPath, controls });
    await expect(getButton(page, 'Scale, 200%')).toBeVisible();
  });

  await test.step('a Free user lands on the build with AR locked', async () => {
    await app.launch({ user: await backend.createUser({ plan: 'free' }), path: linkPath });
    await expect(page.getByText('AR needs a paid plan.')).toBeVisible();
    await expect(getButton(page, 'View in AR, locked')).toBeVisible();
  });
});
