import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
  if (!executablePath) {
    throw new Error('No chromium executable is on PATH. Install Chromium, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
