import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MyBuildsScreen } from '~/screens/library/MyBuildsScreen';
import { draftCreated, draftSubmitted } from '~/store/drafts/draftsSlice';

import { setPreviewControls } from '../../../dev/previewControls';
import { createDraft } from '../../../test/draftFactories';
import { createBuild, createCollection } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import {
  createFailedBuild,
  createLibraryServices,
  stubBuilds,
} from '../../../test/libraryFactories';
import { renderRoute } from '../../../test/renderRoute';

const COTTAGE = createBuild({ id: 'cottage', title: 'Cottage', collectionId: 'houses' });
const CRANE = createBuild({ id: 'crane', title: 'Crane', theme: 'technic', setNumber: '42082' });

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderMyBuilds(builds) {
  const collections = [createCollection({ id: 'houses', name: 'Houses' })];
  const services = createLibraryServices(builds, { collections });
  const result = await renderRoute('MyBuilds', MyBuildsScreen, undefined, services);
  await screen.findByText(builds[0].title);
  return result;
}

test.each([
  ['ready', createBuild(), 0],
  ['failed', createFailedBuild(), 1],
  [
    'failed twice',
    createFailedBuild({ failure: { code: 'timeout', angle: null, canRetry: false } }),
    0,
  ],
])(
  'the menu of a build that is %s offers Retry only if it is available',
  async (_state, build, expectedCount) => {
    await renderMyBuilds([build]);

    await pressControl('Options for Small Cottage');

    expect(screen.getByRole('button', { name: 'Move' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Retry' })).toHaveLength(expectedCount);
  }
);

test('a hidden build is labelled Hidden instead of Published', async () => {
  await renderMyBuilds([createBuild({ isPublished: true, hidden: true })]);

  expect(screen.getByLabelText('Small Cottage, Hidden, 271 pieces')).toBeOnTheScreen();
});

test.each(['tech', '4208'])(
  'the search "%s" matches a theme name or a set number',
  async (text) => {
    await renderMyBuilds([COTTAGE, CRANE]);
    await pressControl('Search and filter');

    fireEvent.changeText(screen.getByLabelText('Search your builds'), text);

    expect(screen.getByText('Crane')).toBeOnTheScreen();
    expect(screen.getByText('1 build · 271 pieces')).toBeOnTheScreen();
  }
);

test('Select all moves only the builds of the selected chip', async () => {
  const { services } = await renderMyBuilds([COTTAGE, CRANE]);
  services.server.stubRoute('POST /builds/move', null);
  await pressControl('Unsorted, 1 build');
  await pressControl('Select builds');
  await pressControl('Select all');
  await pressControl('Move');

  await pressControl('Houses', 'radio');

  expect(services.server.getRequests('POST /builds/move')).toMatchObject([
    { body: { buildIds: ['crane'], collectionId: 'houses' } },
  ]);
});

test('keeps the selection and shows the error when a move fails', async () => {
  const { services } = await renderMyBuilds([CRANE]);
  services.server.stubRoute('POST /builds/move', createFailure(404, 'collection_not_found'));
  await pressControl('Select builds');
  await pressControl('Select all');
  await pressControl('Move');

  await pressControl('Houses', 'radio');

  expect(await screen.findByText(/That collection no longer exists/)).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('deletes a selection of a draft and a build', async () => {
  const { services, store } = await renderMyBuilds([CRANE]);
  await act(async () => store.dispatch(draftCreated(createDraft())));
  services.server.stubRoute('POST /builds/delete', null);
  stubBuilds(services, []);
  await pressControl('Select builds');
  await pressControl('Select all');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
  expect(services.server.getRequests('POST /builds/delete')).toMatchObject([
    { body: { buildIds: ['crane'] } },
  ]);
});

test('clears the filters when an upload starts', async () => {
  const { store } = await renderMyBuilds([COTTAGE]);
  const draft = createDraft();
  await act(async () => store.dispatch(draftCreated(draft)));
  await pressControl('Houses, Private, 1 build');

  await act(async () =>
    store.dispatch(draftSubmitted({ draftId: draft.id, details: draft.values }))
  );

  expect(screen.getByRole('button', { name: 'All, 2 builds' })).toBeSelected();
});

test('disables the menu actions that need the server while offline', async () => {
  await renderMyBuilds([CRANE]);
  act(() => setPreviewControls({ isOnline: false }));

  await pressControl('Options for Crane');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled());
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
