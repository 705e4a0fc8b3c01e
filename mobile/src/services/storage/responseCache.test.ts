import { createResponseCache } from './responseCache';
import { createMemoryStorage } from '../../../test/memoryStorage';

describe('the response cache', () => {
  it("does not return another account's response", async () => {
    const cache = createResponseCache(createMemoryStorage());
    await cache.saveResponse('account', 'feed', { items: [] });

    expect(await cache.loadResponse('other-account', 'feed')).toBeUndefined();
  });

  it('evicts the oldest response above the total size limit', async () => {
    const cache = createResponseCache(createMemoryStorage());
    await cache.saveResponse('account', 'first', 'a'.repeat(1_100_000));
    await cache.saveResponse('account', 'second', 'b'.repeat(1_100_000));

    await cache.saveResponse('account', 'third', 'c'.repeat(1_100_000));

    expect(await cache.loadResponse('account', 'first')).toBeUndefined();
    expect(await cache.loadResponse('account', 'second')).toHaveLength(1_100_000);
  });

  it('does not save a response that Android could not read back', async () => {
    const cache = createResponseCache(createMemoryStorage());

    await cache.saveResponse('account', 'builds', 'a'.repeat(2_000_000));

    expect(await cache.loadResponse('account', 'builds')).toBeUndefined();
  });

  it('deletes a response whose save was still running', async () => {
    const cache = createResponseCache(createMemoryStorage());

    await Promise.all([cache.saveResponse('account', 'feed', []), cache.deleteAllResponses()]);

    expect(await cache.loadResponse('account', 'feed')).toBeUndefined();
  });
});
