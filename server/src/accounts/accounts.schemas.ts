import { z } from 'zod';

import { planDefinitionSchema } from '../billing/plans.schemas.js';
import { quotaSchema } from '../quotas/quotas.schemas.js';
import { timestampSchema } from '../shared/http/common.schemas.js';
import { ownProfileSchema } from '../users/users.schemas.js';

export const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    isModerator: z.boolean(),
    plan: planDefinitionSchema,
    planExpiresAt: timestampSchema.nullable(),
    quota: quotaSchema,
    publishDefaults: z.object({ showPhotos: z.boolean(), allowExport: z.boolean() }),
    profile: ownProfileSchema.nullable().describe('Null until Profile setup'),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
