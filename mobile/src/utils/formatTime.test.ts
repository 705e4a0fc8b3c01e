import { formatDuration, formatRelativeTime } from '~/utils/formatTime';

describe('formatRelativeTime', () => {
  const nowMs = new Date('2027-01-15T12:00:00').getTime();

  it.each([
    ['now', '2027-01-15T11:59:01'],
    ['59 min', '2027-01-15T11:00:01'],
    ['2 h', '2027-01-15T09:30:00'],
    ['6 d', '2027-01-08T12:00:01'],
    ['8 Jan 2027', '2027-01-08T12:00:00'],
  ])('returns "%s" for %s', (expected, timestamp) => {
    expect(formatRelativeTime(timestamp, nowMs)).toBe(expected);
  });

  it('returns "now" when the device clock is behind the timestamp', () => {
    expect(formatRelativeTime('2027-01-15T12:05:00', nowMs)).toBe('now');
  });
});

describe('formatDuration', () => {
  it.each([
    ['1 second', 0],
    ['20 seconds', 20],
    ['1 minute', 59.6],
    ['3 minutes', 150],
    ['1 hour', 3590],
  ])('returns "%s" for %d seconds', (expected, seconds) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});
