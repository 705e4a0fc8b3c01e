import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { INLINE_PAGE_LIMIT } from '../http/pagination.js';

/** The number of newest rows that a query may filter without the help of an index. */
export const RECENT_ROW_COUNT = 1000;

/** Queries for the ids that satisfy one condition, newest first, without a limit. */
interface CandidateQueries {
  /** Filters only the newest rows. It is fast when matches are frequent. */
  recentQuery: SQL;
  /** Finds matches of any age through an index. It is fast when matches are rare. */
  completeQuery: SQL;
}

/**
 * Matches the ids of the next page. `coalesce` runs `completeQuery` only if `recentQuery` does not
 * fill the page. Given a single query, PostgreSQL would choose between these plans from estimates,
 * and a wrong estimate reads the whole table.
 */
export function matchPageCandidates(
  idColumn: SQLWrapper,
  { recentQuery, completeQuery }: CandidateQueries
): SQL {
  const fullRecentPage = sql`(
    select array_agg(id) from (${recentQuery} limit ${INLINE_PAGE_LIMIT}) as page (id)
    having count(*) = ${INLINE_PAGE_LIMIT})`;
  return sql`${idColumn} = any(
    coalesce(${fullRecentPage}, array(${completeQuery} limit ${INLINE_PAGE_LIMIT})))`;
}
