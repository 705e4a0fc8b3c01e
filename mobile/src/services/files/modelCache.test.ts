import { createModelCache } from './modelCache';
import { createMemoryFiles } from '../../../test/memoryFiles';
import { createMemoryStorage } from '../../../test/memoryStorage';

const getUrl = (buildId: string) => `https://api.test/${buildId}.glb`;

/** Three models of 10 bytes can be downloaded; the cache holds two. */
function createFixture() {
  const files = createMemoryFiles();
  const storage = createMemoryStorage();
  ['first', 'second', 'third'].forEach((id) => files.contents.set(getUrl(id), new Uint8Array(10)));
  const openCache = () => createModelCache({ fileStore: files.cache, storage, maxBytes: 25 });
  const listCachedIds = () =>
    [...files.contents.keys()].flatMap((uri) => /^file:.*_(\w+)\.glb$/.exec(uri)?.[1] ?? []);
  return { files, storage, cache: openCache(), openCache, listCachedIds };
}

describe('the model cache', () => {
  it('downloads a model once although its grant changes', async () => {
    const { cache, files } = createFixture();
    await cache.getModelUri('account', getUrl('first'));

    await cache.getModelUri('account', `${getUrl('first')}?grant=new`);

    expect(files.cache.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('opens a cached model when storage is full', async () => {
    const { cache, storage } = createFixture();
    const uri = await cache.getModelUri('account', getUrl('first'));
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await cache.getModelUri('account', getUrl('first'))).toBe(uri);
  });

  it('does not share a model between accounts', async () => {
    const { cache, files } = createFixture();
    await cache.getModelUri('account', getUrl('first'));

    await cache.getModelUri('other-account', getUrl('first'));

    expect(files.cache.downloadFile).toHaveBeenCalledTimes(2);
  });

  it('downloads a model again after the system deleted its file', async () => {
    const { cache, files, listCachedIds } = createFixture();
    files.contents.delete(await cache.getModelUri('account', getUrl('first')));

    await cache.getModelUri('account', getUrl('first'));

    expect(listCachedIds()).toEqual(['first']);
  });

  it('evicts the least recently used model, also after a restart', async () => {
    const { cache, openCache, listCachedIds } = createFixture();
    await cache.getModelUri('account', getUrl('first'));
    await cache.getModelUri('account', getUrl('second'));
    await cache.getModelUri('account', getUrl('first'));

    await openCache().getModelUri('account', getUrl('third'));

    expect(listCachedIds()).toEqual(['first', 'third']);
  });

  it('deletes only the models of the given build', async () => {
    const { cache, listCachedIds } = createFixture();
    await cache.getModelUri('account', getUrl('first'));
    await cache.getModelUri('account', getUrl('second'));

    await cache.deleteBuildModels('first');

    expect(listCachedIds()).toEqual(['second']);
  });
});
