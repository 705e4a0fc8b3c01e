import { z } from 'zod';

import { badgeSchema } from '../billing/plans.schemas.js';
import { bannerPatternEnum, profileColorEnum } from '../shared/database/tables/enums.js';

export const profileColorSchema = z.enum(profileColorEnum.enumValues).meta({ id: 'ProfileColor' });
export const bannerPatternSchema = z
  .enum(bannerPatternEnum.enumValues)
  .meta({ id: 'BannerPattern' });

export const userSummarySchema = z
  .object({
    id: z.string(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    badge: badgeSchema,
    profileColor: profileColorSchema,
  })
  .meta({ id: 'UserSummary' });

export type UserSummary = z.infer<typeof userSummarySchema>;
