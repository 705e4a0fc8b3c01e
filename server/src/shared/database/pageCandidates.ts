import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { DEFAULT_PAGE_SIZE } from '../http/pagination.js';

/** A page and the row that signals a next page. */
export const CANDIDATE_COUNT = DEFAULT_PAGE_SIZE + 1;

/** The number of newest rows that a query may filter without the help of an index. */
export const RECENT_ROW_COUNT = 1000;

/** Queries for the ids that satisfy one condition, newest first, without a limit. */
interface CandidateQueries {
  /** Each covers a longer span of the newest rows. They are fast when matches are frequent. */
  recentQueries: SQL[];
  /** Reads all matches through an index and sorts them. It is fast when matches are rare. */
  completeQuery: SQL;
}

/**
 * Matches the ids of the next page, from the first query that fills it: `coalesce` does not run the
 * later ones. Given a single query, PostgreSQL would choose between these plans from estimates, and
 * a wrong estimate reads the whole table.
 */
export function matchPageCandidates(
  idColumn: SQLWrapper,
  { recentQueries, completeQuery }: CandidateQueries
): SQL {
  const fullPages = recentQueries.map(
    (query) => sql`(select array_agg(id) from (${query} limit ${CANDIDATE_COUNT}) as page (id)
      having count(*) = ${CANDIDATE_COUNT})`
  );
  return sql`${idColumn} = any(coalesce(
    ${sql.join(fullPages, sql`, `)}, array(${completeQuery} limit ${CANDIDATE_COUNT})))`;
}
