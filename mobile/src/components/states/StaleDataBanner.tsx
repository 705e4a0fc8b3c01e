import type { ReactElement } from 'react';

import { OfflineBanner } from '~/components/states/OfflineBanner';
import { RetryNote } from '~/components/states/RetryNote';
import { spacing } from '~/styles/theme';

const MARGINS = { marginHorizontal: spacing.screen, marginBottom: spacing.sm };

type StaleDataBannerProps = { isOffline: boolean; hasError: boolean; onRetry: () => void };

/** Goes under a screen's header, and says why the content may be stale. It has screen margins. */
export function StaleDataBanner({
  isOffline,
  hasError,
  onRetry,
}: StaleDataBannerProps): ReactElement | null {
  if (isOffline) {
    return <OfflineBanner style={MARGINS} />;
  }
  return hasError ? <RetryNote onRetry={onRetry} style={MARGINS} /> : null;
}
