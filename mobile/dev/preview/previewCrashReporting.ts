import type { CrashReportingService } from '~/services/crashReporting/CrashReportingService';

/** Writes to the console what Bugsnag would receive. */
export const previewCrashReporting: CrashReportingService = {
  setUserId: (userId) => console.debug('User id:', userId),
  recordNavigation: (routeName) => console.debug('Navigation:', routeName),
  recordApiFailure: (failure) => console.debug('API failure:', failure),
  reportError: (error) => console.error('Reported error:', error),
};
