import { existsSync } from 'node:fs';

const ENVIRONMENT_FILE_URL = new URL('../../../.env', import.meta.url);

/** Adds the settings of server/.env, if it exists. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE_URL)) process.loadEnvFile(ENVIRONMENT_FILE_URL);
}
