import { z } from 'zod';

import { buildSummarySchema } from '../builds/builds.schemas.js';
import { createOptionalParameterSchema } from '../shared/http/query.schemas.js';
import { createTextSchema } from '../shared/http/text.schemas.js';
import { themedPageQuerySchema } from '../themes/themes.schemas.js';
import { builderSchema } from '../users/users.schemas.js';

export const searchQuerySchema = themedPageQuerySchema.extend({
  q: createTextSchema({ id: 'SearchText', minLength: 0, maxLength: 100 }).optional(),
  type: createOptionalParameterSchema(z.enum(['builds', 'builders'])),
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
