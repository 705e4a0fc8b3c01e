import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell does not build a browser window for each test. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
  if (!executablePath) {
    throw new Error('No chromium executable is on PATH. Install Chromium, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
