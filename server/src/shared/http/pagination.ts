import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { inlineNumber, type Placeholders } from '../database/preparedQuery.js';
import { ApiError } from '../errors/ApiError.js';

export const DEFAULT_PAGE_SIZE = 20;

/** The SQL limit for a page of the default size and the row that signals a next page. */
export const PAGE_LIMIT = DEFAULT_PAGE_SIZE + 1;
export const INLINE_PAGE_LIMIT = inlineNumber(PAGE_LIMIT);

/** The sort key of the last row of a page that is ordered by time, then id, both descending. */
export interface CursorPosition {
  time: Date;
  id: string;
}

/** A decoded cursor as query parameters. Both are absent for the first page. */
export interface CursorParameters {
  cursorTime?: string;
  cursorId?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const cursorFieldsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

export function encodeCursor({ time, id }: CursorPosition): string {
  return Buffer.from(`${time.getTime()}_${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): CursorPosition {
  const result = cursorFieldsSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split('_')
  );
  if (!result.success) throw new ApiError('invalid_cursor', 'cursor is not a nextCursor value');
  const [epochMs, id] = result.data;
  return { time: new Date(Number(epochMs)), id };
}

/** An absent or empty `cursor` means the first page. */
export function getCursorParameters(cursor: string | undefined): CursorParameters {
  if (!cursor) return {};
  const { time, id } = decodeCursor(cursor);
  return { cursorTime: time.toISOString(), cursorId: id };
}

export function matchRowsAfterPosition(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  { cursorTime, cursorId }: CursorParameters | Placeholders<CursorParameters>
): SQL | undefined {
  if (!cursorTime) return undefined;
  return sql`(${timeColumn}, ${idColumn}) < (${cursorTime}::timestamptz, ${cursorId}::uuid)`;
}

/** `rows` must come from a query with limit `pageSize + 1`: the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => CursorPosition
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? encodeCursor(getPosition(items[pageSize - 1])) : null;
  return { items, nextCursor };
}
