import { z } from 'zod';

import { buildSummarySchema } from '../builds/builds.schemas.js';
import { pageQuerySchema } from '../shared/http/pagination.js';
import { createTextSchema } from '../shared/http/text.schemas.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';
import { builderSchema } from '../users/users.schemas.js';

export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema({ id: 'SearchText', minLength: 0, maxLength: 100 }).optional(),
  theme: themeSlugSchema.optional(),
  type: z.enum(['builds', 'builders']).optional(),
});

export const searchResultsSchema = z
  .object({
    builds: z.array(buildSummarySchema),
    builders: z.array(builderSchema),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
