import { waitFor } from '@testing-library/react-native';

import { listSliceBackups } from '~/services/storage/sliceBackups';

import { selectDrafts, selectHasUnsavedDrafts } from './draftSelectors';
import { draftCreated, draftReadSkipped, DRAFTS_FORMAT } from './draftsSlice';
import { createDraft, createDraftPhoto } from '../../../test/draftFactories';
import { createFakeServices } from '../../../test/fakeServices';
import { startStore, waitUntilPersisted } from '../../../test/startStore';
import { signOut } from '../sessionThunks';

let services;
let storedDraft;

beforeEach(async () => {
  services = createFakeServices();
  storedDraft = createDraft({ photos: { front: createDraftPhoto(services, 'front') } });
  (await startStore(services)).dispatch(draftCreated(storedDraft));
  await waitUntilPersisted(services, 'drafts', 'draft-1');
});

afterEach(() => jest.restoreAllMocks());

const listBackups = () => listSliceBackups(services.storage, 'drafts');

/** Skips the failed read of the stored drafts, and creates the draft `draftId`. */
async function startWithoutDrafts(draftId = 'draft-2') {
  const store = await startStore(services, { draftReadDecision: draftReadSkipped() });
  store.dispatch(draftCreated(createDraft({ id: draftId })));
  return store;
}

async function truncateStoredDrafts() {
  const truncatedValue = (await services.storage.getItem('persist:drafts')).slice(0, -10);
  await services.storage.setItem('persist:drafts', truncatedValue);
  return truncatedValue;
}

function rejectWrites(rejectedKey) {
  const { setItem } = services.storage;
  jest
    .spyOn(services.storage, 'setItem')
    .mockImplementation((key, value) =>
      key === rejectedKey ? Promise.reject(new Error('Database is full')) : setItem(key, value)
    );
}

describe('stored drafts that are invalid JSON', () => {
  it('are backed up beside an earlier backup', async () => {
    const truncatedValues = [];

    for (const draftId of ['draft-2', 'draft-3']) {
      truncatedValues.push(await truncateStoredDrafts());
      await startWithoutDrafts(draftId);
      await waitUntilPersisted(services, 'drafts', draftId);
    }

    expect(await listBackups()).toEqual(truncatedValues);
  });

  it('are not overwritten while their backup fails', async () => {
    const truncatedValue = await truncateStoredDrafts();
    rejectWrites('backup:drafts');

    const store = await startWithoutDrafts();

    await waitFor(() => expect(selectHasUnsavedDrafts(store.getState())).toBe(true));
    expect(await services.storage.getItem('persist:drafts')).toBe(truncatedValue);
  });

  it('are deleted at sign-out', async () => {
    await truncateStoredDrafts();
    const store = await startWithoutDrafts();
    await waitUntilPersisted(services, 'drafts', 'draft-2');

    await store.dispatch(signOut());

    await waitFor(async () => expect(await listBackups()).toEqual([]));
  });
});

describe('stored drafts whose migration threw, after an update that fixes it', () => {
  beforeEach(async () => {
    const migrateDrafts = jest.fn((state) => state);
    migrateDrafts.mockImplementationOnce(() => {
      throw new TypeError('Cannot read properties of null');
    });
    jest.replaceProperty(DRAFTS_FORMAT, 'version', 2);
    jest.replaceProperty(DRAFTS_FORMAT, 'migrations', { 2: migrateDrafts });
    await startWithoutDrafts();
    await waitUntilPersisted(services, 'drafts', 'draft-2');
  });

  it('are restored with their photos beside a newer draft', async () => {
    const store = await startStore(services);

    await waitUntilPersisted(services, 'drafts', 'draft-1');
    expect(selectDrafts(store.getState())).toEqual([storedDraft, createDraft({ id: 'draft-2' })]);
    expect(await services.files.documents.getSize(storedDraft.photos.front.fileName)).toBe(100);
  });

  it('are removed from the backups', async () => {
    expect(await listBackups()).toHaveLength(1);

    await startStore(services);

    await waitFor(async () => expect(await listBackups()).toEqual([]));
  });

  it('stay in the backups while the restored drafts cannot be written', async () => {
    rejectWrites('persist:drafts');

    const store = await startStore(services);

    await waitFor(() => expect(selectDrafts(store.getState())).toHaveLength(2));
    await waitFor(() => expect(selectHasUnsavedDrafts(store.getState())).toBe(true));
    expect(await listBackups()).toHaveLength(1);
  });
});
