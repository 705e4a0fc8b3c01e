import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { DEFAULT_PAGE_SIZE } from '../http/pagination.js';

/** A page and the row that signals a next page. */
export const CANDIDATE_COUNT = DEFAULT_PAGE_SIZE + 1;

/** Two queries for the same ids in the same order, newest first, without a limit. */
interface CandidateQueries {
  /** Filters a bounded number of the newest rows: fast when matches are frequent. */
  recentIds: SQL;
  /** Finds the matches of any age through an index and sorts them: fast when they are rare. */
  indexedIds: SQL;
}

/**
 * Matches the ids of the next page. PostgreSQL runs `indexedIds` only when `recentIds` does not fill
 * the page. Given one query, its planner would choose between the two from estimates, and a wrong
 * estimate reads the whole table.
 */
export function matchPageCandidates(
  idColumn: SQLWrapper,
  { recentIds, indexedIds }: CandidateQueries
): SQL {
  return sql`${idColumn} = any(array(
    with recent_ids as (${recentIds} limit ${CANDIDATE_COUNT})
    select * from recent_ids
    union all
    select * from (${indexedIds} limit ${CANDIDATE_COUNT}) as indexed_ids
    where (select count(*) from recent_ids) < ${CANDIDATE_COUNT}))`;
}
