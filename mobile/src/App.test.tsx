import { render, screen } from '@testing-library/react-native';

import { App } from '~/App';
import { draftCreated } from '~/store/drafts/draftsSlice';

import { createCommunityServices } from '../test/communityFactories';
import { createDraft, createDraftPhoto } from '../test/draftFactories';
import { advanceTime, pressControl, setAppState } from '../test/interactions';
import { startStore, waitUntilPersisted } from '../test/startStore';

jest.useFakeTimers();

/** Stores a draft, and then launches the app while the slice `sliceName` cannot be read. */
async function launchWithUnreadableSlice(sliceName: string) {
  const services = createCommunityServices();
  const photos = { front: createDraftPhoto(services, 'front') };
  (await startStore(services)).dispatch(draftCreated(createDraft({ photos })));
  await waitUntilPersisted(services, 'drafts', 'draft-1');
  const { getItem } = services.storage;
  const readSpy = jest
    .spyOn(services.storage, 'getItem')
    .mockImplementation((key) =>
      key === `persist:${sliceName}` ? Promise.reject(new Error('SQLITE_CANTOPEN')) : getItem(key)
    );
  render(<App services={services} />);
  await advanceTime(1000);
  return { restoreReads: () => readSpy.mockRestore() };
}

async function expectStoredPhoto() {
  await pressControl('Capture', 'tab');
  expect(await screen.findByRole('button', { name: 'Front photo, added' })).toBeOnTheScreen();
}

describe('a launch with unreadable storage', () => {
  it('opens the stored drafts after Retry', async () => {
    const { restoreReads } = await launchWithUnreadableSlice('drafts');
    restoreReads();

    await pressControl('Retry');

    await expectStoredPhoto();
  });

  it('opens the stored drafts on a return to the foreground', async () => {
    const { restoreReads } = await launchWithUnreadableSlice('drafts');
    restoreReads();

    await setAppState('active');

    await expectStoredPhoto();
  });

  it('shows the error again when Retry fails', async () => {
    await launchWithUnreadableSlice('drafts');

    await pressControl('Retry');

    expect(screen.getByText("Your drafts didn't load")).toBeOnTheScreen();
  });

  it('opens the app after "Continue without them"', async () => {
    await launchWithUnreadableSlice('drafts');

    await pressControl('Continue without them');

    expect(await screen.findByRole('tab', { name: 'Capture' })).toBeOnTheScreen();
  });

  it('opens the app without the library, which the server can replace', async () => {
    await launchWithUnreadableSlice('library');

    await expectStoredPhoto();
  });
});
