import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import { matchPageCandidates, RECENT_ROW_COUNT } from '../shared/database/pageCandidates.js';
import { inlineNumber, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { buildSearchDocuments, userSearchDocuments } from '../shared/database/tables/derived.js';
import { users } from '../shared/database/tables/users.js';
import {
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
  INLINE_PAGE_LIMIT,
} from '../shared/http/pagination.js';
import { THEME_NAMES, type ThemeSlug } from '../themes/themeCatalog.js';

/** Words that none of this many newest documents contain go straight to the prefix index. */
const SAMPLE_ROW_COUNT = 50;

export interface SearchCriteria {
  words: string[];
  theme?: ThemeSlug;
  cursor?: string;
}

export interface SearchParameters extends CursorParameters {
  userId: Viewer['userId'];
  words: string[];
  /** `words` and the theme's name, which a document contains too. */
  indexedWords: string[];
  theme?: ThemeSlug;
}

interface DocumentTable {
  table: PgTable;
  idColumn: PgColumn;
  timeColumn: PgColumn;
  /** The primary key that `idColumn` refers to. */
  sourceIdColumn: PgColumn;
}

const BUILD_DOCUMENTS: DocumentTable = {
  table: buildSearchDocuments,
  idColumn: buildSearchDocuments.buildId,
  timeColumn: buildSearchDocuments.publishedAt,
  sourceIdColumn: builds.id,
};

const USER_DOCUMENTS: DocumentTable = {
  table: userSearchDocuments,
  idColumn: userSearchDocuments.userId,
  timeColumn: userSearchDocuments.createdAt,
  sourceIdColumn: users.id,
};

export function getSearchParameters(
  { userId }: Viewer,
  { words, theme, cursor }: SearchCriteria
): SearchParameters {
  const indexedWords = theme ? [...words, THEME_NAMES[theme]] : words;
  return { userId, words, indexedWords, theme, ...getCursorParameters(cursor) };
}

/** Matches the rows of `builds` on the next page of results. */
export function matchFoundBuilds(placeholders: Placeholders<SearchParameters>): SQL {
  const { theme } = placeholders;
  const isEligible = and(
    theme && eq(buildSearchDocuments.theme, theme),
    matchVisibleUsers(buildSearchDocuments.ownerId, placeholders)
  );
  return matchDocuments(BUILD_DOCUMENTS, isEligible, placeholders);
}

/** Matches the rows of `users` on the next page of results. */
export function matchFoundUsers(placeholders: Placeholders<SearchParameters>): SQL {
  const isEligible = matchVisibleUsers(userSearchDocuments.userId, placeholders);
  return matchDocuments(USER_DOCUMENTS, isEligible, placeholders);
}

/** The subquery folds and escapes the words once per execution instead of once per document. */
function matchWords(words: Placeholder): SQL {
  return sql`folded_text like all (array(
    select '%' || regexp_replace(fold_search_text(word), '[%_\\\\]', '\\\\\\&', 'g') || '%'
    from unnest(${words}::text[]) as word))`;
}

function matchDocuments(
  { table, idColumn, timeColumn, sourceIdColumn }: DocumentTable,
  isEligible: SQL | undefined,
  { words, indexedWords, cursorTime, cursorId }: Placeholders<SearchParameters>
): SQL {
  const isAfterCursor =
    matchRowsAfterPosition(timeColumn, idColumn, { cursorTime, cursorId }) ?? sql`true`;
  const newestFirst = sql`order by ${timeColumn} desc, ${idColumn} desc`;
  const isMatch = and(isAfterCursor, matchWords(words), isEligible);

  const selectNewestDocuments = (rowCount: number): SQL => sql`(
    select * from ${table} where ${isAfterCursor} ${newestFirst} limit ${inlineNumber(rowCount)}
  ) as ${table}`;
  const isFrequent = sql`exists (
    select from ${selectNewestDocuments(SAMPLE_ROW_COUNT)} where ${matchWords(indexedWords)})`;
  const recentQuery = sql`select ${idColumn} from ${selectNewestDocuments(RECENT_ROW_COUNT)}
    where ${isFrequent} and ${isMatch} ${newestFirst}`;

  const documentMonth = sql`get_month_number(${timeColumn})`;
  const monthsNewestFirst = sql`generate_series(
    (select ${documentMonth} from ${selectNewestDocuments(1)}),
    (select get_month_number(min(${timeColumn})) from ${table}), -1)`;
  const foldedWords = sql`fold_search_text(array_to_string(${indexedWords}::text[], ' '))`;
  const hasKeysInMonth = sql`
    append_month(list_search_prefixes(folded_text), ${documentMonth}) collate "C"
    @> append_month((select list_search_keys(${foldedWords})), month_number)`;
  // The lateral join keeps the order of the months and stops when the page is full. `offset 0`
  // makes PostgreSQL plan the innermost query alone, so that it reads the prefix index.
  const completeQuery = sql`select matches.* from ${monthsNewestFirst} as month_number, lateral (
    select ${idColumn} from (select * from ${table} where ${hasKeysInMonth} offset 0) as ${table}
    where ${isMatch} ${newestFirst} limit ${INLINE_PAGE_LIMIT}
  ) as matches`;

  const isCandidate = matchPageCandidates(sourceIdColumn, { recentQuery, completeQuery });
  // Text such as a lone accent folds to '', which every document contains.
  return sql`(${foldedWords} <> '' and ${isCandidate})`;
}
