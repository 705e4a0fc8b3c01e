import { z } from 'zod';

import { pageQuerySchema } from '../shared/http/pagination.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';

// `z.coerce.boolean()` reads "false" as true, and `z.stringbool()` is a string in the OpenAPI file.
function parseBoolean(value: unknown): unknown {
  if (value === 'true') return true;
  return value === 'false' || value === '' ? false : value;
}

export const feedQuerySchema = pageQuerySchema.extend({
  following: z.preprocess(parseBoolean, z.boolean()).optional(),
  theme: themeSlugSchema.optional(),
});

export type FeedQuery = z.infer<typeof feedQuerySchema>;
