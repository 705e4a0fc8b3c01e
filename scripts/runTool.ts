import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** Runs a binary of node_modules offline, with a release build's settings. Returns its output. */
export function runTool(
  toolName: string,
  toolArguments: string[],
  workingDirectory: string
): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://brickorbit.example',
    },
  });
}
