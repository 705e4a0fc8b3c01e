import type { RoutePlugin } from '../context.js';
import { searchQuerySchema, searchResultsSchema } from './search.schemas.js';
import { getSearchResults } from './search.service.js';

export const searchRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/search',
    {
      schema: {
        operationId: 'search',
        tags: ['Search'],
        summary: 'Find builds (the default type) or builders by word prefixes',
        querystring: searchQuerySchema,
        response: { 200: searchResultsSchema },
      },
    },
    ({ user, query }) => getSearchResults(context, user.id, query)
  );
};
