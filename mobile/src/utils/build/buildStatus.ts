import type { BuildStatus } from '~/store/api';

export const BUILD_POLLING_INTERVAL_MS = 10_000;

export function hasLiveJob({ status }: { status: BuildStatus }): boolean {
  return status === 'queued' || status === 'processing';
}

export function isBuildFinished({ status }: { status: BuildStatus }): boolean {
  return status === 'ready' || status === 'failed';
}
