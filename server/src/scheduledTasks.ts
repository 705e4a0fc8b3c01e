import { purgeDeletedAccounts } from './accounts/accountDeletion.service.js';
import { deleteExpiredAuthRecords } from './auth/expiredRecords.service.js';
import { deleteExpiredDrafts } from './builds/drafts.service.js';
import type { Context } from './context.js';
import { failAbandonedAttempts, failTimedOutJobs } from './jobs/worker/attempts.js';
import { deleteUnreferencedMedia } from './media/media.service.js';

interface ScheduledTask {
  run: (context: Context) => Promise<void>;
  intervalSeconds: number;
}

/** Every worker runs each task at its start and then repeatedly, so runs of one task may overlap. */
export const SCHEDULED_TASKS: ScheduledTask[] = [
  { run: failAbandonedAttempts, intervalSeconds: 5 },
  { run: failTimedOutJobs, intervalSeconds: 5 },
  { run: deleteUnreferencedMedia, intervalSeconds: 10 },
  { run: deleteExpiredDrafts, intervalSeconds: 3600 },
  { run: deleteExpiredAuthRecords, intervalSeconds: 3600 },
  { run: purgeDeletedAccounts, intervalSeconds: 3600 },
];
