import { act, screen } from '@testing-library/react-native';

import { setPreviewControls } from '../../../dev/previewControls';
import { createDraft } from '../../../test/draftFactories';
import { createCollection } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { advanceTime, pressControl, setAppState, typeText } from '../../../test/interactions';
import { createPaidAccount, renderCapture } from '../../../test/renderCapture';

jest.useFakeTimers();

async function openForm(options = {}) {
  const result = await renderCapture({ filledAngles: ['front', 'back'], ...options });
  await pressControl('Next');
  return { ...result, server: result.services.server };
}

test('saves typed text to the draft, also when it is invalid', async () => {
  const { getDraft } = await openForm();

  await typeText('Piece count (optional)', 'lots');

  expect(getDraft().values.pieceCount).toBe('lots');
});

describe('when the draft cannot be written', () => {
  const FAILURE_TEXT = "Your draft isn't saved.";

  async function typeUnsavedTitle() {
    const { services } = await openForm();
    const setItem = jest.spyOn(services.storage, 'setItem');
    setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await typeText('Title', 'Crane');
    await advanceTime(100);
    return { storage: services.storage, allowWrites: () => setItem.mockRestore() };
  }

  test('shows an error notice', async () => {
    await typeUnsavedTitle();

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('does not confirm Save for later', async () => {
    await typeUnsavedTitle();

    await pressControl('Save for later');

    expect(screen.queryByText('Saved as a draft')).toBeNull();
  });

  test.each([
    ['Retry', () => pressControl('Retry')],
    ['a return to the app', () => setAppState('active')],
  ])('writes it on %s', async (_name, requestRetry) => {
    const { allowWrites, storage } = await typeUnsavedTitle();
    allowWrites();

    await requestRetry();
    await advanceTime(100);

    expect(await storage.getItem('persist:drafts')).toContain('Crane');
    expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  });
});

test('queues the validated details and opens My Builds', async () => {
  const { getDraft, getRoute } = await openForm();
  await typeText('Piece count (optional)', '1,250');

  await pressControl('Generate');

  expect(getDraft().submission).toMatchObject({ title: 'Race Kart', pieceCount: 1250 });
  expect(getRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'MyBuilds' } });
});

test('opens the theme picker when only the theme is missing', async () => {
  await openForm({ draft: { values: { ...createDraft().values, theme: null } } });

  await pressControl('Generate');

  expect(screen.getByRole('heading', { name: 'Choose a theme' })).toBeOnTheScreen();
});

test('opens the Paywall and queues nothing when the quota is used up', async () => {
  const { getDraft, getRoute, server } = await openForm();
  server.stubRoute('POST /builds', createFailure(402, 'quota_exceeded'));

  await pressControl('Generate');

  expect(getRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'quota' } });
  expect(getDraft().submission).toBeNull();
});

test('refetches the quota when the server says that it is used up', async () => {
  const { server } = await openForm({ account: createPaidAccount('builder', 1) });
  server.stubRoute('POST /builds', createFailure(402, 'quota_exceeded'));
  server.stubRoute('GET /me', createPaidAccount('builder', 0));

  await pressControl('Generate');

  expect(await screen.findByText('0 left', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows a Master the reset date instead of the Paywall', async () => {
  const { server } = await openForm({ account: createPaidAccount('master', 0) });
  server.stubRoute('POST /builds', createFailure(402, 'quota_exceeded'));

  await pressControl('Generate');

  expect(screen.getByRole('heading', { name: 'More models on 1 Feb' })).toBeOnTheScreen();
});

test('shows why the server refused the build', async () => {
  const { server } = await openForm();
  server.stubRoute('POST /builds', createFailure(429, 'upload_limit_reached'));

  await pressControl('Generate');

  expect(screen.getByText(/Too many builds are still uploading/)).toBeOnTheScreen();
});

test('disables Generate while offline', async () => {
  await openForm();

  act(() => setPreviewControls({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

test('selects a collection that is created in the picker', async () => {
  const { getDraft, server } = await openForm();
  server.stubRoute('POST /collections', createCollection({ id: 'shelf' }));

  await pressControl('Collection, Unsorted');
  await pressControl('New collection');
  await typeText('Name', 'Shelf');
  await pressControl('Create');

  expect(getDraft().values.collectionId).toBe('shelf');
});
