import { i18n } from '~/i18n';
import type { BuildFailure } from '~/store/api';

/** "The back photo is blurry", or "The photos are blurry" when no single photo is the cause. */
export function formatFailureCause({ code, angle }: BuildFailure): string {
  // The second key covers a code that the server added after this release.
  return i18n.t([`failure.causes.${code}`, 'failure.causes.reconstruction_failed'], {
    ns: 'build',
    context: angle ? 'angle' : undefined,
    angle: angle ? i18n.t(`angles.${angle}`).toLowerCase() : '',
  });
}
