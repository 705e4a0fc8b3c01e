import { describe, expect, it } from 'vitest';

import { createBrowser, createUserWithPassword } from '../support/authFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ PUBLIC_URL: 'https://brickorbit.example' });

describe('sign-in behind a proxy that terminates TLS', () => {
  it("redirects to PUBLIC_URL instead of the request's protocol and host", async () => {
    await createUserWithPassword(server);

    const { response } = await createBrowser(server.app).signIn();

    expect(response.headers.location).toMatch(/^https:\/\/brickorbit\.example\/oidc\/auth\//);
  });

  it('sets only secure, HTTP-only cookies', async () => {
    await createUserWithPassword(server);
    const browser = createBrowser(server.app);
    const { response } = await browser.signIn();

    const { cookies } = await browser.sendRequest(response.headers.location);

    expect(new Set(cookies.map(({ secure, httpOnly }) => secure && httpOnly))).toEqual(
      new Set([true])
    );
  });
});
