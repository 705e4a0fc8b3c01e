import type { Account } from '~/store/api';
import type { Draft, DraftProblem } from '~/store/drafts/Draft';
import { listFilledAngles } from '~/utils/capture/photoSlots';

/** True after a downgrade from a plan with more slots. */
export function hasTooManyPhotos({ photos }: Draft, { plan }: Account): boolean {
  return listFilledAngles(photos).length > plan.maxPhotoCount;
}

/** The draft's problem, unless a purchase, a new month or an edit has resolved it. */
export function getOpenProblem(draft: Draft, account: Account): DraftProblem | null {
  const code = draft.problem?.code;
  const isResolved =
    (code === 'quota_exceeded' && account.quota.remaining > 0) ||
    (code === 'too_many_photos' && !hasTooManyPhotos(draft, account));
  return isResolved ? null : draft.problem;
}
