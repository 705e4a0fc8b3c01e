import { describe, expect, it, vi } from 'vitest';

import { createReadyBuild, fetchBuild } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { requestMedia } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

describe('a failed read of the media store', () => {
  it("is answered without the file's ETag, so that no cache revalidates the error", async () => {
    const user = await createUser(server);
    const { modelUrl } = await fetchBuild(server, user, await createReadyBuild(server, user));
    vi.spyOn(server.context.mediaStore, 'openFile').mockRejectedValue(new Error('EIO'));

    const response = await requestMedia(server, modelUrl);

    expect([response.statusCode, response.headers.etag]).toEqual([500, undefined]);
  });
});
