import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('app', () => {
  it('reports readiness without a token when PostgreSQL answers', async () => {
    const response = await server.sendRequest(null, 'GET', '/health/ready');

    expect(response.statusCode).toBe(204);
  });

  it('gives a client five minutes to send a request', () => {
    expect(server.app.server.requestTimeout).toBe(300_000);
  });

  it('returns not_found for an unknown route', async () => {
    const response = await server.sendRequest(null, 'GET', '/unknown');

    expect(response.json().code).toBe('not_found');
  });

  it('returns invalid_request for a malformed path', async () => {
    const response = await server.sendRequest(null, 'GET', '/%E0%A4%A');

    expect(response.json().code).toBe('invalid_request');
  });
});
