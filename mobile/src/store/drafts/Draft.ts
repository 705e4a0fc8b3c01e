import type { BuildDetails, BuildDetailsValues } from '~/utils/capture/buildDetails';

import type { Angle, ApiErrorCode, BuildStatus } from '../api';

// These types are persisted. A change needs a new version and a migration in DRAFTS_FORMAT.

export interface DraftPhoto {
  /** Identifies the file to the server, which restarts a slot whose `uploadId` has changed. */
  uploadId: string;
  /** Relative to `FileService.documents`. */
  fileName: string;
  byteCount: number;
  /** Hexadecimal SHA-256 of the file. */
  hash: string;
}

/** Why the upload queue turned a submitted draft back into a local one. */
export interface DraftProblem {
  code: ApiErrorCode | 'upload_expired';
  /** The slot whose photo must be replaced, if one photo is the cause. */
  angle: Angle | null;
}

export interface Draft {
  /** Also the id of its build on the server, which makes every request idempotent. */
  id: string;
  accountId: string;
  /** ISO 8601. */
  createdAt: string;
  values: BuildDetailsValues;
  photos: Partial<Record<Angle, DraftPhoto>>;
  /** The validated `values`, while the draft is in the upload queue. */
  submission: BuildDetails | null;
  /** True from the first Generate on, also when its response was lost. */
  mayExistOnServer: boolean;
  problem: DraftProblem | null;
  /** The failed build to delete once this draft has a job. */
  replacedBuildId: string | null;
}

export type SubmittedDraft = Draft & { submission: BuildDetails };

/** A server build that the upload queue deletes when there is a connection. */
export interface QueuedDeletion {
  accountId: string;
  buildId: string;
  /** A build that has reached any other status in the meantime is kept. */
  deletableStatuses: BuildStatus[];
}

export function isDraftEmpty({ photos, values }: Draft): boolean {
  return Object.keys(photos).length === 0 && !Object.values(values).some(Boolean);
}

export function isDraftSubmitted(draft: Draft): draft is SubmittedDraft {
  return draft.submission !== null;
}
