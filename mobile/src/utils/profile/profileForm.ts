import type { TFunction } from 'i18next';
import { z } from 'zod';

import { enumValues, inputLimits, type OwnProfile } from '~/store/api';
import { isValidHandle, normalizeHandle } from '~/utils/profile/handles';
import { createTextSchema } from '~/utils/textSchema';

export type ProfileValues = Omit<OwnProfile, 'id' | 'avatarUrl' | 'badge' | 'bio'> & {
  bio: string;
};

const NEW_PROFILE_VALUES: ProfileValues = {
  displayName: '',
  handle: '',
  bio: '',
  profileColor: 'violet',
  bannerPattern: 'dots',
  favoriteThemes: [],
  pinnedBuildIds: [],
};

/** `profile` is null during Profile setup. */
export function toProfileValues(profile: OwnProfile | null): ProfileValues {
  if (!profile) {
    return NEW_PROFILE_VALUES;
  }
  const { id, avatarUrl, badge, bio, ...values } = profile;
  return { ...values, bio: bio ?? '' };
}

export function createProfileSchema(
  t: TFunction<'profile'>
): z.ZodType<ProfileValues, ProfileValues> {
  const { DisplayName, Handle, Bio, FavoriteThemes, PinnedBuildIds } = inputLimits;

  return z.object({
    displayName: createTextSchema(DisplayName, {
      required: t('displayName.required'),
      tooLong: t('editor.tooLong', { limit: DisplayName.maxLength }),
    }),
    handle: z.string().overwrite(normalizeHandle).refine(isValidHandle, t('handle.rule', Handle)),
    bio: createTextSchema(Bio, { tooLong: t('editor.tooLong', { limit: Bio.maxLength }) }),
    profileColor: z.enum(enumValues.ProfileColor),
    bannerPattern: z.enum(enumValues.BannerPattern),
    favoriteThemes: z.array(z.enum(enumValues.ThemeSlug)).max(FavoriteThemes.maxItems),
    pinnedBuildIds: z.array(z.string()).max(PinnedBuildIds.maxItems),
  });
}
