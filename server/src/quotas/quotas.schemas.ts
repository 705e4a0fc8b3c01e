import { z } from 'zod';

import { quotaPeriodSchema } from '../billing/plans.schemas.js';
import { timestampSchema } from '../shared/http/common.schemas.js';

export const quotaSchema = z
  .object({
    limit: z.int(),
    remaining: z.int(),
    period: quotaPeriodSchema,
    resetsAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Quota' });

export type Quota = z.infer<typeof quotaSchema>;
