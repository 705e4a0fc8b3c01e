import type { ReportReason } from '~/store/api';

import { LONGEST_TEXTS } from './longestTexts';
import type { NewBuild } from '../support/Backend';
import { getSegment } from '../support/community';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { launchSettings, openModerationQueue } from '../support/settings';
import { waitForModel } from '../support/viewer';

const REPORTED_BUILDS: [NewBuild, ReportReason[]][] = [
  [
    { sample: 'mining-truck', title: LONGEST_TEXTS.title },
    ['spam', 'inappropriate', 'not_a_brick_build'],
  ],
  [{ sample: 'rocket-ride', title: 'Rocket Ride' }, ['not_a_brick_build']],
];

test('Moderation queue', async ({ app, backend, page }) => {
  const owner = await backend.createUser({ handle: 'tomek_bricks' });
  for (const [values, reasons] of REPORTED_BUILDS) {
    const { id: buildId } = await backend.createReadyBuild(owner, { ...values, isPublished: true });
    for (const reason of reasons) {
      await backend.sendRequest(await backend.createUser(), 'POST /reports', { buildId, reason });
    }
  }
  const user = await backend.createUser({ plan: 'master', modelsUsed: 6, isModerator: true });
  await launchSettings(app, { user });
  await expect(getButton(page, 'Moderation queue, 2')).toBeVisible();
  await app.saveScreenshots('settings/plan-master');
  await openModerationQueue(page);
  await app.saveScreenshots('moderation/open');
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('moderation/offline');
  await app.setControls({ isOnline: true });

  await getButton(page, 'Hide build, Rocket Ride').click();
  await app.saveScreenshots('moderation/hide');
  await getButton(page, 'Hide build').click();
  await getButton(page, 'Hide message').click();
  await getButton(page, `Dismiss, ${LONGEST_TEXTS.title}`).click();
  await app.saveScreenshots('moderation/dismiss');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Hide message').click();
  await expect(page.getByText('All clear')).toBeVisible();
  await app.saveScreenshots('moderation/empty');

  await app.failRequests('/moderation');
  await getSegment(page, 'Hidden').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshots('moderation/error');
  await app.stallRequests('/moderation');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('moderation/loading');
  await app.restoreRequests();
  await expect(getButton(page, 'Unhide, Rocket Ride')).toBeVisible();
  await app.saveScreenshots('moderation/hidden');
  await getButton(page, 'Unhide, Rocket Ride').click();
  await app.saveScreenshots('moderation/unhide');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: /^Rocket Ride, @/ }).click();
  await waitForModel(page);
  await app.saveScreenshots('moderation/inspect');
});
