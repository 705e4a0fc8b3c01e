import type { ReactElement } from 'react';

import { HEADER_NOTICE_STYLE } from '~/components/states/Notice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { RetryNote } from '~/components/states/RetryNote';

type StaleDataBannerProps = { isOffline: boolean; hasError: boolean; onRetry: () => void };

/** Goes under a screen's header, and says why the content may be stale. It has screen margins. */
export function StaleDataBanner({
  isOffline,
  hasError,
  onRetry,
}: StaleDataBannerProps): ReactElement | null {
  if (isOffline) {
    return <OfflineBanner style={HEADER_NOTICE_STYLE} />;
  }
  return hasError ? <RetryNote onRetry={onRetry} style={HEADER_NOTICE_STYLE} /> : null;
}
