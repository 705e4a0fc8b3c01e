import { fork } from 'node:child_process';

import { waitForShutdownSignal } from './shared/shutdown.js';

// Runs the API and one worker on a single host. When either exits, so does the other, and the
// host's supervisor restarts both.

const children = ['main.js', 'worker.js'].map((fileName) =>
  fork(new URL(fileName, import.meta.url))
);

/** Signals each child once: a second signal would kill one that is already exiting. */
function stopChildren(): void {
  for (const child of children) if (!child.killed) child.kill('SIGTERM');
}

for (const child of children) {
  child.once('exit', (exitCode) => {
    if (exitCode !== 0) process.exitCode = 1;
    stopChildren();
  });
}
void waitForShutdownSignal().then(stopChildren);
