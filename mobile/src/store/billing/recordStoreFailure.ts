import type { BillingService } from '~/services/billing/BillingService';
import type { CrashReportingService } from '~/services/crashReporting/CrashReportingService';

import { type ApiError, toApiError } from '../api';

/** A declined card or a store outage is not a defect, so it leaves a breadcrumb and no report. */
export function recordStoreFailure(
  crashReporting: CrashReportingService,
  methodName: keyof BillingService,
  cause: unknown
): ApiError {
  const { status, code } = toApiError(cause);
  crashReporting.recordApiFailure({ endpoint: `billing.${methodName}`, status, code });
  return { status, code };
}
