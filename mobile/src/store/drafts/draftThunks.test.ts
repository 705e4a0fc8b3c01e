import { selectActiveDraft, selectDraftCount } from './draftSelectors';
import { addPhoto, getOrStartActiveDraft, startRetake } from './draftThunks';
import { createBuild } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { startStore } from '../../../test/startStore';

async function setUpDraft() {
  const services = createFakeServices();
  const store = await startStore(services);
  const draft = store.dispatch(getOrStartActiveDraft());
  return {
    services,
    store,
    fillSlot: (angle, uri = angle) => store.dispatch(addPhoto(draft, angle, { uri })),
    getDraft: () => selectActiveDraft(store.getState()),
  };
}

describe('addPhoto', () => {
  test('compresses the photo to 2048 px and stores it in the slot', async () => {
    const { fillSlot, getDraft, services } = await setUpDraft();

    await fillSlot('front', 'abc');

    expect(services.photos.convertToJpeg).toHaveBeenCalledWith({ uri: 'abc' }, 2048);
    expect(await services.files.documents.getSize(getDraft().photos.front.fileName)).toBe(3);
  });

  test.each([
    [1024, 1024, null],
    [2048, 1024, null],
    [1023, 1400, { reason: 'tooSmall', width: 1023, height: 1400 }],
    [2048, 1023, { reason: 'tooWide' }],
    [945, 2048, { reason: 'tooWide' }],
  ])('answers a photo of %ix%i with the refusal %j', async (width, height, expectedRefusal) => {
    const { fillSlot, services } = await setUpDraft();
    services.photos.convertToJpeg.mockResolvedValue({ bytes: new Uint8Array(1), width, height });

    expect(await fillSlot('front')).toEqual(expectedRefusal);
  });

  test('refuses a photo that another slot holds', async () => {
    const { fillSlot } = await setUpDraft();
    await fillSlot('front', 'same');

    expect(await fillSlot('back', 'same')).toEqual({ reason: 'duplicate', otherAngle: 'front' });
  });

  test('keeps the previous photo when its replacement cannot be decoded', async () => {
    const { fillSlot, getDraft, services } = await setUpDraft();
    await fillSlot('front', 'abc');
    services.photos.convertToJpeg.mockRejectedValue(new Error('Cannot decode'));

    expect(await fillSlot('front')).toEqual({ reason: 'unreadable' });
    expect(getDraft().photos.front.byteCount).toBe(3);
  });

  test('refuses the photo when its file cannot be written', async () => {
    const { fillSlot, services } = await setUpDraft();
    jest.spyOn(services.files.documents, 'writeFile').mockRejectedValue(new Error('Disk full'));

    expect(await fillSlot('front')).toEqual({ reason: 'notSaved' });
  });

  test('deletes the file of the photo that it replaces', async () => {
    const { fillSlot, getDraft, services } = await setUpDraft();
    await fillSlot('front', 'first');

    await fillSlot('front', 'second');

    expect([...services.files.contents.keys()]).toEqual([
      `file:///documents/${getDraft().photos.front.fileName}`,
    ]);
  });
});

describe('startRetake', () => {
  const failedBuild = createBuild({ status: 'failed', description: 'Blue roof' });

  test("opens a draft with the failed build's details", async () => {
    const { getDraft, store } = await setUpDraft();

    store.dispatch(startRetake(failedBuild));

    expect(getDraft()).toMatchObject({
      replacedBuildId: 'build-1',
      values: { title: 'Small Cottage', description: 'Blue roof', pieceCount: '271' },
    });
  });

  test('reuses the draft of an earlier retake', async () => {
    const { store } = await setUpDraft();
    store.dispatch(startRetake(failedBuild));

    store.dispatch(startRetake(failedBuild));

    expect(selectDraftCount(store.getState())).toBe(1);
  });
});
