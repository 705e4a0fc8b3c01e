import { z } from 'zod';

import type { RoutePlugin } from '../context.js';
import { themeSlugSchema } from './themeCatalog.js';
import { themeDetailSchema, themeSummarySchema } from './themes.schemas.js';
import { getTheme, listThemes } from './themes.service.js';

export const themesRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/themes',
    {
      schema: {
        operationId: 'listThemes',
        tags: ['Themes'],
        summary: 'List the set themes with their counts and covers',
        response: { 200: z.object({ items: z.array(themeSummarySchema) }) },
      },
    },
    async ({ user }) => ({ items: await listThemes(context, { userId: user.id }) })
  );

  app.get(
    '/themes/:slug',
    {
      schema: {
        operationId: 'getTheme',
        tags: ['Themes'],
        summary: 'Get a set theme with its top builders',
        params: z.object({ slug: themeSlugSchema }),
        response: { 200: themeDetailSchema },
      },
    },
    ({ user, params }) => getTheme(context, { userId: user.id }, params.slug)
  );
};
