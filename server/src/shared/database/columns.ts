import { customType } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a `Date` in a cursor equals the stored value. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
