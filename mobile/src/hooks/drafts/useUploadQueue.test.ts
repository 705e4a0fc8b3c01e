import { act, screen } from '@testing-library/react-native';

import { selectDraftCount } from '~/store/drafts/draftSelectors';
import { draftCreated } from '~/store/drafts/draftsSlice';

import { useUploadQueue } from './useUploadQueue';
import { setPreviewControls } from '../../../dev/previewControls';
import {
  createBuildDetails,
  createDraft,
  createDraftPhoto,
  stubUploadRoutes,
} from '../../../test/draftFactories';
import { createFailure } from '../../../test/fakeServer';
import { advanceTime } from '../../../test/interactions';
import { renderHookWithProviders } from '../../../test/render';

jest.useFakeTimers();

const JOB_ROUTE = 'POST /builds/draft-1/jobs';

async function queueDraft() {
  const { services, store } = await renderHookWithProviders(useUploadQueue);
  stubUploadRoutes(services);
  const photos = { front: createDraftPhoto(services, 'front') };
  await act(async () =>
    store.dispatch(draftCreated(createDraft({ photos, submission: createBuildDetails() })))
  );
  return { server: services.server, store };
}

test('resumes the upload when the connection returns', async () => {
  const { store } = await queueDraft();
  act(() => setPreviewControls({ isOnline: false }));
  await advanceTime(10_000);

  act(() => setPreviewControls({ isOnline: true }));
  await advanceTime(100);

  expect(selectDraftCount(store.getState())).toBe(0);
});

test('retries one second after a server error', async () => {
  const { server } = await queueDraft();
  server.stubRoute(JOB_ROUTE, createFailure(500, 'internal_error'));
  await advanceTime(100);

  await advanceTime(800);
  expect(server.getRequests(JOB_ROUTE)).toHaveLength(1);
  await advanceTime(300);
  expect(server.getRequests(JOB_ROUTE)).toHaveLength(2);
});

test('tells the user when an upload needs their attention', async () => {
  const { server } = await queueDraft();
  server.stubRoute(JOB_ROUTE, createFailure(402, 'quota_exceeded'));

  await advanceTime(100);

  expect(screen.getByText("Race Kart wasn't generated. It's saved as a draft.")).toBeOnTheScreen();
});
