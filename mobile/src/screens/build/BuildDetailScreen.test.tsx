import { act, screen } from '@testing-library/react-native';

import { BuildDetailScreen } from '~/screens/build/BuildDetailScreen';
import { libraryApi } from '~/store/library/libraryApi';

import { setPreviewControls } from '../../../dev/previewControls';
import { createAccount, createBuild, createUserSummary } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { advanceTime, pressControl } from '../../../test/interactions';
import {
  createFailedBuild,
  createLibraryServices,
  createProcessingBuild,
  stubBuilds,
} from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';
import { startStore, waitUntilPersisted } from '../../../test/startStore';

const PUBLISH_ROUTE = 'PUT /builds/build-1/publication';

beforeEach(() => {
  jest.useFakeTimers();
});

function createOtherUsersBuild(overrides?) {
  const owner = createUserSummary({ id: 'user-2', handle: 'tomek' });
  return createBuild({ isOwn: false, isPublished: true, owner, ...overrides });
}

async function renderDetail(build, { account = createAccount(), linkToken = undefined } = {}) {
  const services = createLibraryServices([build], { account });
  const result = await renderRoute(
    'BuildDetail',
    BuildDetailScreen,
    { buildId: build.id, linkToken },
    services
  );
  await screen.findByText(build.title);
  return result;
}

const waitForPoll = () => advanceTime(10_000);

describe('polling', () => {
  it('replaces the progress with the model when the job has ended', async () => {
    const { services } = await renderDetail(createProcessingBuild());
    expect(screen.getByLabelText('Shaping the model, in progress')).toBeOnTheScreen();
    stubBuilds(services, [createBuild()]);

    await waitForPoll();

    expect(await screen.findByRole('button', { name: 'Open viewer' })).toBeOnTheScreen();
  });

  it('shows the not-found state when the build is no longer visible', async () => {
    const { services } = await renderDetail(createOtherUsersBuild());
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));

    await waitForPoll();

    expect(await screen.findByText('Build not found')).toBeOnTheScreen();
  });

  it('stops once the build is not found', async () => {
    const { services } = await renderDetail(createOtherUsersBuild());
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));
    await waitForPoll();
    await screen.findByText('Build not found');

    await waitForPoll();

    expect(services.server.getRequests('GET /builds/build-1')).toHaveLength(2);
  });
});

describe('publishing', () => {
  it("starts from the account's last options and sends the changed ones", async () => {
    const account = createAccount({ publishDefaults: { showPhotos: true, allowExport: false } });
    const { services } = await renderDetail(createBuild(), { account });
    services.server.stubRoute(PUBLISH_ROUTE, createBuild({ isPublished: true }));
    await pressControl('Publish');
    await pressControl('Show my photos', 'switch');

    await pressControl('Publish');

    expect(services.server.getRequests(PUBLISH_ROUTE)).toMatchObject([
      { body: { showPhotos: false, allowExport: false } },
    ]);
  });

  it('says that a build in a private collection still appears in Explore', async () => {
    await renderDetail(
      createBuild({ collection: { id: 'houses', name: 'Houses', visibility: 'private' } })
    );

    await pressControl('Publish');

    expect(
      screen.getByText('“Houses” stays private, but this build will still appear in Explore.')
    ).toBeOnTheScreen();
  });

  it('keeps the sheet open with the error when the request fails', async () => {
    const { services } = await renderDetail(createBuild());
    services.server.stubRoute(PUBLISH_ROUTE, createFailure(500, 'internal_error'));
    await pressControl('Publish');

    await pressControl('Publish');

    expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Publish this build?')).toBeOnTheScreen();
  });

  it('is disabled with a note while offline', async () => {
    await renderDetail(createBuild());

    await act(async () => setPreviewControls({ isOnline: false }));

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('is offered again after Unpublish', async () => {
    const { services } = await renderDetail(createBuild({ isPublished: true }));
    services.server.stubRoute('DELETE /builds/build-1/publication', createBuild());
    stubBuilds(services, [createBuild()]);
    await pressControl('Unpublish');

    await pressControl('Unpublish');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it.each([
    ['ready', createBuild(), "Deleting a finished model doesn't add one back to your plan."],
    [
      'processing',
      createProcessingBuild(),
      'A model that is still in progress is cancelled and added back to your plan.',
    ],
  ])('says what happens to the quota for a %s build', async (_status, build, expectedNote) => {
    await renderDetail(build);
    await pressControl('More options');

    await pressControl('Delete');

    expect(screen.getByText(/your plan/)).toHaveTextContent(expectedNote);
  });

  it('closes the screen once it is confirmed', async () => {
    const { services, getRoutes } = await renderDetail(createFailedBuild());
    services.server.stubRoute('POST /builds/delete', null);
    await pressControl('More options');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(getRoutes()).toEqual([]);
  });
});

describe("another user's build", () => {
  it('is reported with the chosen reason and the link token', async () => {
    const { services } = await renderDetail(createOtherUsersBuild({ isPublished: false }), {
      linkToken: 'token',
    });
    services.server.stubRoute('POST /reports', null);
    await pressControl('Report');
    await pressControl('Not a brick build', 'radio');

    await pressControl('Send report');

    expect(services.server.getRequests('POST /reports')).toMatchObject([
      { body: { buildId: 'build-1', reason: 'not_a_brick_build', linkToken: 'token' } },
    ]);
  });

  it.each([
    [{ isModerator: false, hidden: false }, ['Report']],
    [{ isModerator: true, hidden: false }, ['Report', 'Hide build']],
    [{ isModerator: true, hidden: true }, ['Unhide']],
  ])('with %j has the menu %j', async ({ isModerator, hidden }, expectedLabels) => {
    await renderDetail(createOtherUsersBuild({ hidden }), {
      account: createAccount({ isModerator }),
    });

    await pressControl('More options');

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });
});

test("shows the library's fields of an unopened own build while offline", async () => {
  const services = createLibraryServices([createBuild({ setNumber: '31009' })]);
  const store = await startStore(services);
  await store.dispatch(libraryApi.endpoints.syncLibrary.initiate());
  await waitUntilPersisted(services, 'library', 'build-1');
  await waitUntilPersisted(services, 'session', 'user-1');
  setPreviewControls({ isOnline: false });

  await renderRoute('BuildDetail', BuildDetailScreen, { buildId: 'build-1' }, services);

  expect(await screen.findByText('Set 31009')).toBeOnTheScreen();
});

test("Retake photos starts a draft with the failed build's details", async () => {
  const { store } = await renderDetail(createFailedBuild({ title: 'Robot', description: 'Tall' }));

  await pressControl('Retake photos');

  expect(store.getState().drafts.items).toMatchObject([
    { replacedBuildId: 'build-1', values: { title: 'Robot', description: 'Tall' } },
  ]);
});
