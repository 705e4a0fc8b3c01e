import Bugsnag, { type Client, type Event } from '@bugsnag/expo';

import type { CrashReportingService } from './CrashReportingService';
import { redactUrls } from './redactUrls';

/** Besides device data, Bugsnag attaches any thrown, rejected or `cause` value that is no Error. */
const AUTOMATIC_METADATA_SECTIONS = [
  'device',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** The other fields of a thrown object can hold a user's text. */
const REPORTED_FIELDS = ['name', 'message', 'code', 'status'];

function toError(value: unknown): Error {
  return value instanceof Error ? value : new Error(JSON.stringify(value, REPORTED_FIELDS));
}

/** Without `apiKey` Bugsnag is not started and every method does nothing. */
export function createBugsnagCrashReporting(apiKey: string | undefined): CrashReportingService {
  let currentUserId: string | undefined;

  function removePersonalData(event: Event): void {
    event.device = {};
    for (const section of AUTOMATIC_METADATA_SECTIONS) {
      event.clearMetadata(section);
    }
    // Bugsnag substitutes a persistent device id when there is no user id.
    event.setUser(currentUserId);
    for (const error of event.errors) {
      error.errorMessage = redactUrls(error.errorMessage);
    }
  }

  const client: Client | undefined = apiKey
    ? Bugsnag.start({
        apiKey,
        autoTrackSessions: false,
        // Automatic breadcrumbs would include console output and full request URLs.
        enabledBreadcrumbTypes: [],
        logger: null,
        onError: removePersonalData,
      })
    : undefined;

  return {
    setUserId(userId) {
      currentUserId = userId ?? undefined;
    },
    recordNavigation: (routeName) => client?.leaveBreadcrumb(routeName, {}, 'navigation'),
    recordApiFailure: (failure) =>
      client?.leaveBreadcrumb('API request failed', { ...failure }, 'request'),
    reportError: (error) => client?.notify(toError(error)),
  };
}
