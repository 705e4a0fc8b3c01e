const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Resolves at the first SIGINT or SIGTERM, and ends the process if it is still running after the
 * timeout. Repeated signals are ignored, because a terminal and npm both deliver one Ctrl+C.
 */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
