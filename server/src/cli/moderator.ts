import { setModeratorRole } from '../moderation/moderatorRole.service.js';
import { loadEnvironmentFile } from '../shared/config/loadEnvironmentFile.js';
import { connectDatabase } from '../shared/database/database.js';
import { createLogger } from '../shared/logger.js';
import { normalizeHandle } from '../users/handles.js';

const USAGE = 'Usage: DATABASE_URL=postgres://... npm run moderator -- grant|revoke HANDLE';

loadEnvironmentFile();
const [action, typedHandle, ...extraArguments] = process.argv.slice(2);
const databaseUrl = process.env.DATABASE_URL;
if (
  !['grant', 'revoke'].includes(action) ||
  !typedHandle ||
  extraArguments.length > 0 ||
  !databaseUrl
) {
  console.error(USAGE);
  process.exit(2);
}

const handle = normalizeHandle(typedHandle);
const isModerator = action === 'grant';
const database = connectDatabase(databaseUrl, createLogger('warn'));
try {
  if (await setModeratorRole(database, handle, isModerator)) {
    console.log(`@${handle} ${isModerator ? 'has' : 'does not have'} the moderator role.`);
  } else {
    console.error(`No account has the handle @${handle}.`);
    process.exitCode = 1;
  }
} finally {
  await database.$client.end();
}
