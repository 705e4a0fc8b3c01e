import { i18n, LOCALE } from '~/i18n';

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Timestamp = string | number;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const WEEK_SECONDS = 7 * DAY_SECONDS;

const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const dayMonthFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });

/** "8 Jan 2027", in the device's time zone. */
export function formatDate(timestamp: Timestamp): string {
  return dateFormat.format(new Date(timestamp));
}

/** "1 Feb", in the device's time zone. */
export function formatDayMonth(timestamp: Timestamp): string {
  return dayMonthFormat.format(new Date(timestamp));
}

/** "now", "5 min", "2 h" or "3 d", and the date after a week. A future `timestamp` gives "now". */
export function formatRelativeTime(timestamp: Timestamp, nowMs: number = Date.now()): string {
  const ageSeconds = (nowMs - new Date(timestamp).getTime()) / 1000;
  if (ageSeconds < MINUTE_SECONDS) {
    return i18n.t('time.now');
  }
  if (ageSeconds < HOUR_SECONDS) {
    return i18n.t('time.minutes', { count: Math.floor(ageSeconds / MINUTE_SECONDS) });
  }
  if (ageSeconds < DAY_SECONDS) {
    return i18n.t('time.hours', { count: Math.floor(ageSeconds / HOUR_SECONDS) });
  }
  if (ageSeconds < WEEK_SECONDS) {
    return i18n.t('time.days', { count: Math.floor(ageSeconds / DAY_SECONDS) });
  }
  return formatDate(timestamp);
}

/** Rounds to the largest whole unit, with a minimum of one second: "20 seconds", "2 minutes". */
export function formatDuration(seconds: number): string {
  const secondCount = Math.max(1, Math.round(seconds));
  if (secondCount < MINUTE_SECONDS) {
    return i18n.t('duration.seconds', { count: secondCount });
  }
  const minuteCount = Math.round(seconds / MINUTE_SECONDS);
  if (minuteCount * MINUTE_SECONDS < HOUR_SECONDS) {
    return i18n.t('duration.minutes', { count: minuteCount });
  }
  return i18n.t('duration.hours', { count: Math.round(seconds / HOUR_SECONDS) });
}
