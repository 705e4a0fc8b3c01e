import { existsSync } from 'node:fs';

const DEFAULT_FILE_URL = new URL('../../../.env', import.meta.url);

/** Adds the file's settings to the environment, if it exists. A variable that is set keeps its value. */
export function loadEnvironmentFile(fileUrl = DEFAULT_FILE_URL): void {
  if (existsSync(fileUrl)) process.loadEnvFile(fileUrl);
}
