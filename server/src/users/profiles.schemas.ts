import { z } from 'zod';

import { buildSummarySchema } from '../builds/builds.schemas.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';
import { profileDetailsSchema } from './users.schemas.js';

export const profileSchema = profileDetailsSchema
  .extend({
    pinnedBuilds: z.array(buildSummarySchema),
    buildCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    themes: z.array(themeSlugSchema).describe('The themes of its builds, most frequent first'),
    isFollowing: z.boolean(),
    isOwn: z.boolean(),
    shareUrl: z.string(),
  })
  .meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;
