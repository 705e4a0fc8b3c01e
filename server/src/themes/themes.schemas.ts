import { z } from 'zod';

import { buildSummarySchema } from '../builds/builds.schemas.js';
import { pageQuerySchema } from '../shared/http/pagination.js';
import { createOptionalParameterSchema } from '../shared/http/query.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';
import { themeSlugSchema } from './themeCatalog.js';

/** The query of a list of builds that has theme chips. */
export const themedPageQuerySchema = pageQuerySchema.extend({
  theme: createOptionalParameterSchema(themeSlugSchema),
});

export const themeSummarySchema = z
  .object({
    slug: themeSlugSchema,
    name: z.string(),
    buildCount: z.int(),
    builderCount: z.int(),
    cover: buildSummarySchema.nullable(),
  })
  .meta({ id: 'ThemeSummary' });

export const themeDetailSchema = themeSummarySchema
  .extend({ topBuilders: z.array(userSummarySchema) })
  .meta({ id: 'ThemeDetail' });

export type ThemedPageQuery = z.infer<typeof themedPageQuerySchema>;
export type ThemeSummary = z.infer<typeof themeSummarySchema>;
export type ThemeDetail = z.infer<typeof themeDetailSchema>;
