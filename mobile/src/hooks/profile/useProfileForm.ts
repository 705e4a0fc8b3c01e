import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AvatarDraft, useAvatarDraft } from '~/hooks/profile/useAvatarDraft';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsOnline } from '~/hooks/useIsOnline';
import { type OwnProfile, toApiError, useSaveProfileMutation } from '~/store/api';
import {
  createProfileSchema,
  type ProfileValues,
  toProfileValues,
} from '~/utils/profile/profileForm';

export interface ProfileForm {
  control: Control<ProfileValues, unknown, ProfileValues>;
  avatar: AvatarDraft;
  savedHandle: string | undefined;
  hasUnsavedChanges: boolean;
  focusField: (name: keyof ProfileValues) => void;
  /** Why the last save failed, unless a field shows it. */
  saveError: string | undefined;
  canSave: boolean;
  isSaving: boolean;
  /** Never rejects: errors appear in the form. */
  submitForm: (onSaved?: () => void) => Promise<void>;
}

/** The form of Profile setup, where `profile` is null, and of the profile editor. */
export function useProfileForm(profile: OwnProfile | null): ProfileForm {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [saveProfile] = useSaveProfileMutation();
  const avatar = useAvatarDraft(profile?.avatarUrl ?? null);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    mode: 'onTouched',
    defaultValues: toProfileValues(profile),
  });

  async function saveValues(values: ProfileValues, onSaved?: () => void): Promise<void> {
    try {
      // The avatar goes first, because Profile setup unmounts as soon as the profile exists.
      await avatar.saveAvatar();
      await saveProfile({ profileUpdateInput: values }).unwrap();
    } catch (error) {
      const { code } = toApiError(error);
      const field = code === 'handle_taken' || code === 'handle_reserved' ? 'handle' : 'root';
      setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    onSaved?.();
  }

  return {
    control,
    avatar,
    savedHandle: profile?.handle,
    hasUnsavedChanges: formState.isDirty || avatar.hasChanged,
    focusField: setFocus,
    saveError: formState.errors.root?.message,
    canSave: isOnline && !avatar.isPicking,
    isSaving: formState.isSubmitting,
    submitForm: (onSaved) => handleSubmit((values) => saveValues(values, onSaved))(),
  };
}
