import { screen } from '@testing-library/react-native';

import { ModerationQueueScreen } from '~/screens/moderation/ModerationQueueScreen';

import { createAccount, createBuildSummary, createPage } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl, pressTwice } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';

beforeEach(() => {
  jest.useFakeTimers();
});

/** The server lists one build under `listedStatus`, until the request `actionName` removes it. */
async function renderQueue(listedStatus = 'open', actionName = 'hide') {
  const services = createFakeServices({ account: createAccount({ isModerator: true }) });
  const build = createBuildSummary({ hidden: listedStatus === 'hidden' });
  let reports = [{ build, reportCount: 2, reasons: ['spam'], lastReportedAt: null }];
  services.server.stubRoute('GET /moderation/reports', ({ params }) => ({
    ...createPage(params.status === listedStatus ? reports : []),
    openCount: listedStatus === 'open' ? reports.length : 0,
  }));
  services.server.stubRoute(`POST /moderation/builds/build-1/${actionName}`, () => {
    reports = [];
    return null;
  });
  return renderRoute('ModerationQueue', ModerationQueueScreen, undefined, services);
}

test('counts the builds with open reports', async () => {
  await renderQueue();

  expect(await screen.findByRole('tab', { name: 'Open 1' })).toBeOnTheScreen();
});

test('opens Build detail to inspect a reported build', async () => {
  const { getRoutes } = await renderQueue();

  await pressControl('Small Cottage, @mira_builds, 2 reports, Spam');

  expect(getRoutes().at(-1)).toEqual({ name: 'BuildDetail', buildId: 'build-1' });
});

test('opens a reported build once after a double tap', async () => {
  const { getRoutes } = await renderQueue();

  await pressTwice('Small Cottage, @mira_builds, 2 reports, Spam');

  expect(getRoutes().map(({ name }) => name)).toEqual(['ModerationQueue', 'BuildDetail']);
});

test.each([
  ['Hide build', 'hide'],
  ['Dismiss', 'dismiss'],
])('%s removes the build from the open list', async (label, actionName) => {
  await renderQueue('open', actionName);
  await pressControl(`${label}, Small Cottage`);

  await pressControl(label);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('Unhide removes the build from the hidden list', async () => {
  await renderQueue('hidden', 'unhide');
  await pressControl('Hidden', 'tab');
  await pressControl('Unhide, Small Cottage');

  await pressControl('Unhide');

  expect(await screen.findByText('No hidden builds')).toBeOnTheScreen();
});

test('explains a 403 after the moderator role is revoked', async () => {
  const { services } = await renderQueue();
  services.server.stubRoute('GET /moderation/reports', createFailure(403, 'forbidden'));

  await pressControl('Hidden', 'tab');

  expect(await screen.findByText("Your account can't do that.")).toBeOnTheScreen();
});
