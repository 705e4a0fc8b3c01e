import { fork, type Serializable } from 'node:child_process';
import { extname } from 'node:path';

// Runs one function call in a process of its own. Work that blocks the event loop or crashes in
// native code then delays nothing else, can be stopped at once, and returns all its memory.

/** A child process sends its progress and then one of the other messages. */
type ChildMessage<Result, Progress> =
  | { type: 'progress'; progress: Progress }
  | { type: 'result'; result: Result }
  | { type: 'error'; error: unknown };

interface CallOptions<Progress> {
  onProgress?: (progress: Progress) => void;
  /** Aborting it kills the process and rejects the call. */
  signal: AbortSignal;
}

/** The extension is `.ts` under tsx, whose loader a child process inherits, and `.js` in dist/. */
export function resolveEntryUrl(baseName: string, moduleUrl: string): URL {
  return new URL(baseName + extname(moduleUrl), moduleUrl);
}

/** The module at `entryUrl` must call `handleParentCall`. Values are copied by structured clone. */
export function callChildProcess<Result, Progress = never>(
  entryUrl: URL,
  input: Serializable,
  { onProgress, signal }: CallOptions<Progress>
): Promise<Result> {
  const child = fork(entryUrl, { serialization: 'advanced', signal, killSignal: 'SIGKILL' });
  return new Promise<Result>((resolve, reject) => {
    child.on('message', (message: ChildMessage<Result, Progress>) => {
      switch (message.type) {
        case 'progress':
          return onProgress?.(message.progress);
        case 'result':
          return resolve(message.result);
        case 'error':
          return reject(message.error);
      }
    });
    child.on('error', reject);
    child.on('exit', (exitCode, exitSignal) => {
      reject(new Error(`The child process ended with ${exitSignal ?? `exit code ${exitCode}`}`));
    });
    child.send(input);
  }).finally(() => child.kill('SIGKILL'));
}

export function handleParentCall<Input, Result, Progress = never>(
  run: (input: Input, reportProgress: (progress: Progress) => void) => Promise<Result>
): void {
  const sendMessage = (message: ChildMessage<Result, Progress>): unknown => process.send?.(message);
  // The channel closes when the parent dies.
  process.once('disconnect', () => process.exit(1));
  process.once('message', (input: Input) =>
    run(input, (progress) => sendMessage({ type: 'progress', progress })).then(
      (result) => sendMessage({ type: 'result', result }),
      (error: unknown) => sendMessage({ type: 'error', error })
    )
  );
}
