import type { z } from 'zod';

import {
  booleanParameterSchema,
  createOptionalParameterSchema,
} from '../shared/http/query.schemas.js';
import { themedPageQuerySchema } from '../themes/themes.schemas.js';

export const feedQuerySchema = themedPageQuerySchema.extend({
  following: createOptionalParameterSchema(booleanParameterSchema),
});

export type FeedQuery = z.infer<typeof feedQuerySchema>;
