import { z } from 'zod';

import { badgeSchema } from '../billing/plans.schemas.js';
import { bannerPatternEnum, profileColorEnum } from '../shared/database/tables/enums.js';
import { createTextSchema } from '../shared/http/text.schemas.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';
import {
  HANDLE_MAX_LENGTH,
  HANDLE_MIN_LENGTH,
  HANDLE_PATTERN,
  normalizeHandle,
} from './handles.js';
import { PROFILE_COLORS } from './profileColors.js';

const profileColorSchema = z
  .enum(profileColorEnum.enumValues)
  .meta({ id: 'ProfileColor', 'x-colors': PROFILE_COLORS });
const bannerPatternSchema = z.enum(bannerPatternEnum.enumValues).meta({ id: 'BannerPattern' });

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .min(HANDLE_MIN_LENGTH)
  .max(HANDLE_MAX_LENGTH)
  .regex(HANDLE_PATTERN, 'must contain only a-z, 0-9 and _')
  .meta({ id: 'Handle' });

/** Accepts any text, because a malformed handle is an unknown one, not a bad request. */
export const handleParamsSchema = z.object({ handle: z.string() });

export const userIdSchema = z.object({ userId: z.uuid().toLowerCase() });

const displayNameSchema = createTextSchema({ id: 'DisplayName', minLength: 1, maxLength: 40 });
const bioSchema = createTextSchema({ id: 'Bio', minLength: 0, maxLength: 160, isMultiline: true });
const favoriteThemesSchema = z.array(themeSlugSchema).max(3).meta({ id: 'FavoriteThemes' });
const pinnedBuildIdsSchema = z.array(z.uuid().toLowerCase()).max(3).meta({ id: 'PinnedBuildIds' });

/** An omitted optional field keeps its stored value. */
export const profileUpdateSchema = z
  .object({
    handle: handleSchema,
    displayName: displayNameSchema,
    bio: bioSchema.nullable().optional(),
    profileColor: profileColorSchema.optional(),
    bannerPattern: bannerPatternSchema.optional(),
    favoriteThemes: favoriteThemesSchema.optional(),
    pinnedBuildIds: pinnedBuildIdsSchema.optional(),
  })
  .meta({ id: 'ProfileUpdate' });

export const handleAvailabilitySchema = z
  .object({ handle: z.string(), status: z.enum(['available', 'taken', 'reserved', 'invalid']) })
  .meta({ id: 'HandleAvailability' });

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

export const profileDetailsSchema = userSummarySchema.extend({
  bio: z.string().nullable(),
  bannerPattern: bannerPatternSchema,
  favoriteThemes: z.array(themeSlugSchema),
});

export const ownProfileSchema = profileDetailsSchema
  .extend({ pinnedBuildIds: z.array(z.string()) })
  .meta({ id: 'OwnProfile' });

export const builderSchema = userSummarySchema
  .extend({ buildCount: z.int(), isFollowing: z.boolean() })
  .meta({ id: 'Builder' });

export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
export type OwnProfile = z.infer<typeof ownProfileSchema>;
export type Builder = z.infer<typeof builderSchema>;
