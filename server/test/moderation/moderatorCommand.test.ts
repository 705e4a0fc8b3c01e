import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function runCommand(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/moderator.ts', ...commandArguments],
    {
      env: { DATABASE_URL: server.context.config.DATABASE_URL },
      encoding: 'utf8',
    }
  );
}

describe('moderator command', () => {
  it.each([
    ['grant', false, 200],
    ['revoke', true, 403],
  ])('applies %s to the next request', async (action, isModerator, expectedStatus) => {
    const user = await createUser(server, { handle: 'mira', isModerator });

    runCommand(action, '@Mira');

    expect((await server.sendRequest(user, 'GET', '/moderation/reports')).statusCode).toBe(
      expectedStatus
    );
  });

  it('exits with status 1 for an unknown handle', () => {
    expect(runCommand('grant', 'nobody')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No account has the handle @nobody.'),
    });
  });

  it('prints the usage for an unknown action', () => {
    expect(runCommand('promote', 'mira').stderr).toContain('grant|revoke HANDLE');
  });
});
