import { desc } from 'drizzle-orm';

import type { BuildSummary } from '../builds/builds.schemas.js';
import { mapBuildSummaryPage, selectBuildSummaryPage } from '../builds/buildSummaries.js';
import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { getFeed } from '../feed/feed.service.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { users } from '../shared/database/tables/users.js';
import { createPage, DEFAULT_PAGE_SIZE, type Page } from '../shared/http/pagination.js';
import { getBuilderColumns, mapBuilder } from '../users/builders.mapper.js';
import { type Builder, handleSchema } from '../users/users.schemas.js';
import { type HandleParameters, matchVisibleHandle } from '../users/users.service.js';
import type { SearchQuery, SearchResults } from './search.schemas.js';
import {
  getSearchParameters,
  matchFoundBuilds,
  matchFoundUsers,
  type SearchCriteria,
  type SearchParameters,
} from './searchDocuments.js';

const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };

/** The sign before a handle or a set number, and a word's end from a trademark sign onwards. */
const IGNORED_AFFIX_PATTERN = /^[@＠#＃]|[™®©].*/g;

const queryFoundBuilds = defineQuery((database, placeholders: Placeholders<SearchParameters>) =>
  selectBuildSummaryPage(database, matchFoundBuilds(placeholders))
);

const queryFoundUsers = defineQuery((database, placeholders: Placeholders<SearchParameters>) =>
  database
    .select({ ...getBuilderColumns(placeholders), createdAt: users.createdAt })
    .from(users)
    .where(matchFoundUsers(placeholders))
    .orderBy(desc(users.createdAt), desc(users.id))
);

const queryBuilderByHandle = defineQuery(
  (database, { handle, viewerId }: Placeholders<HandleParameters>) =>
    database
      .select(getBuilderColumns({ userId: viewerId }))
      .from(users)
      .where(matchVisibleHandle(handle, { userId: viewerId }))
);

export async function getSearchResults(
  context: Context,
  userId: string,
  { q: text = '', type, theme, cursor }: SearchQuery
): Promise<SearchResults> {
  const words = splitSearchText(text);
  if (type === 'builders') {
    const { items, nextCursor } = await searchBuilders(context, { userId }, { words, cursor });
    return { builds: [], builders: items, nextCursor };
  }
  const { items, nextCursor } = await searchBuilds(context, userId, { words, theme, cursor });
  return { builds: items, builders: [], nextCursor };
}

/** Case and accents stay: `fold_search_text` in PostgreSQL folds typed and stored text alike. */
function splitSearchText(text: string): string[] {
  return text
    .split(' ')
    .map((word) => word.replace(IGNORED_AFFIX_PATTERN, ''))
    .filter(Boolean);
}

async function searchBuilds(
  context: Context,
  userId: string,
  criteria: SearchCriteria
): Promise<Page<BuildSummary>> {
  const { words, theme, cursor } = criteria;
  if (words.length === 0) return theme ? getFeed(context, userId, { theme, cursor }) : EMPTY_PAGE;
  const viewer = { userId };
  const rows = await queryFoundBuilds(context.database, getSearchParameters(viewer, criteria));
  return mapBuildSummaryPage(context, viewer, rows);
}

/** Lists the builder with exactly the typed handle first, then the newest accounts. */
async function searchBuilders(
  context: Context,
  viewer: Viewer,
  criteria: SearchCriteria
): Promise<Page<Builder>> {
  if (criteria.words.length === 0) return EMPTY_PAGE;
  const typedHandle = handleSchema.safeParse(criteria.words.join(' ')).data;
  const { database } = context;
  const [exactRows, foundRows] = await Promise.all([
    typedHandle && !criteria.cursor
      ? queryBuilderByHandle(database, { handle: typedHandle, viewerId: viewer.userId })
      : [],
    queryFoundUsers(database, getSearchParameters(viewer, criteria)),
  ]);
  const page = createPage(foundRows, DEFAULT_PAGE_SIZE, ({ createdAt, id }) => ({
    time: createdAt,
    id,
  }));
  const rows = [...exactRows, ...page.items.filter((row) => row.handle !== typedHandle)];
  return { ...page, items: rows.map((row) => mapBuilder(context, viewer, row)) };
}
