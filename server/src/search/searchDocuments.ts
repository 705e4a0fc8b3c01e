import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import { matchPageCandidates, RECENT_ROW_COUNT } from '../shared/database/pageCandidates.js';
import type { Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { buildSearchDocuments, userSearchDocuments } from '../shared/database/tables/derived.js';
import { users } from '../shared/database/tables/users.js';
import {
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
} from '../shared/http/pagination.js';
import { THEME_NAMES, type ThemeSlug } from '../themes/themeCatalog.js';

export interface SearchCriteria {
  words: string[];
  theme?: ThemeSlug;
  cursor?: string;
}

export interface SearchParameters extends CursorParameters {
  userId: Viewer['userId'];
  words: string[];
  /** The words to look up in the prefix index, separated by spaces. */
  indexedText: string;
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
  // A document contains its theme's name, so the prefix index narrows by theme too.
  const indexedText = (theme ? [...words, THEME_NAMES[theme]] : words).join(' ');
  return { userId, words, indexedText, theme, ...getCursorParameters(cursor) };
}

/** Matches the rows of `builds` on the next page of results. */
export function matchFoundBuilds(placeholders: Placeholders<SearchParameters>): SQL {
  const { userId, words, theme } = placeholders;
  const isMatch = and(
    theme && eq(buildSearchDocuments.theme, theme),
    ...words.map(matchWord),
    matchVisibleUsers(buildSearchDocuments.ownerId, { userId })
  );
  return matchDocuments(BUILD_DOCUMENTS, isMatch, placeholders);
}

/** Matches the rows of `users` on the next page of results. */
export function matchFoundUsers(placeholders: Placeholders<SearchParameters>): SQL {
  const { userId, words } = placeholders;
  const isMatch = and(
    ...words.map(matchWord),
    matchVisibleUsers(userSearchDocuments.userId, { userId })
  );
  return matchDocuments(USER_DOCUMENTS, isMatch, placeholders);
}

function matchWord(word: Placeholder): SQL {
  return sql`strpos(folded_text, fold_search_text(${word})) > 0`;
}

function matchDocuments(
  { table, idColumn, timeColumn, sourceIdColumn }: DocumentTable,
  isMatch: SQL | undefined,
  { indexedText, cursorTime, cursorId }: Placeholders<SearchParameters>
): SQL {
  const isAfterCursor =
    matchRowsAfterPosition(timeColumn, idColumn, { cursorTime, cursorId }) ?? sql`true`;
  const newestFirst = sql`order by ${timeColumn} desc, ${idColumn} desc`;
  const foldedWords = sql`fold_search_text(${indexedText})`;
  const hasPrefixes = sql`list_search_prefixes(folded_text) @> list_search_keys(${foldedWords})`;
  const isInLatestTwoMonths = sql`array[get_month(${timeColumn})] && (
    select array[get_month(${timeColumn}), get_month(${timeColumn}) - interval '1 month']
    from ${table} where ${isAfterCursor} ${newestFirst} limit 1)`;

  // `offset 0` makes PostgreSQL plan the subquery alone, so that `clauses` determine the index.
  const selectMatchesAmong = (clauses: SQL): SQL => sql`
    select ${idColumn} from (select * from ${table} ${clauses} offset 0) as ${table}
    where ${isAfterCursor} and ${isMatch} ${newestFirst}`;

  const isCandidate = matchPageCandidates(sourceIdColumn, {
    recentQueries: [
      selectMatchesAmong(sql`where ${isAfterCursor} ${newestFirst} limit ${RECENT_ROW_COUNT}`),
      selectMatchesAmong(sql`where ${hasPrefixes} and ${isInLatestTwoMonths}`),
    ],
    completeQuery: selectMatchesAmong(sql`where ${hasPrefixes}`),
  });
  // Text such as a lone accent folds to '', which every document contains.
  return sql`(${foldedWords} <> '' and ${isCandidate})`;
}
