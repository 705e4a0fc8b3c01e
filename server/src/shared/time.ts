export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

export function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}
