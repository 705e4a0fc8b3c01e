import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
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

export type SaveError = { title: string; message: string };

export interface ProfileForm {
  control: Control<ProfileValues, unknown, ProfileValues>;
  avatar: AvatarDraft;
  savedHandle: string | undefined;
  hasUnsavedChanges: boolean;
  focusField: (name: keyof ProfileValues) => void;
  /** Why the last save failed, unless a field shows it. */
  saveError: SaveError | undefined;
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
  const [saveError, setSaveError] = useState<SaveError>();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    mode: 'onTouched',
    defaultValues: toProfileValues(profile),
  });

  async function trySaveFields(values: ProfileValues): Promise<boolean> {
    try {
      await saveProfile({ profileUpdateInput: values }).unwrap();
      return true;
    } catch (error) {
      const { code } = toApiError(error);
      const message = getErrorMessage(error);
      if (code === 'handle_taken' || code === 'handle_reserved') {
        setError('handle', { message }, { shouldFocus: true });
      } else {
        setSaveError({ title: t('editor.saveFailed'), message });
      }
      return false;
    }
  }

  async function trySaveAvatar(): Promise<boolean> {
    try {
      await avatar.saveAvatar();
      return true;
    } catch (error) {
      setSaveError({ title: t('avatar.saveFailed'), message: getErrorMessage(error) });
      return false;
    }
  }

  async function saveValues(values: ProfileValues, onSaved?: () => void): Promise<void> {
    setSaveError(undefined);
    // The editor sends the fields first, so that their rejection publishes no photo. Profile setup
    // unmounts as soon as they are saved, and its photo is not public until then.
    const isSaved = profile
      ? (await trySaveFields(values)) && (await trySaveAvatar())
      : (await trySaveAvatar()) && (await trySaveFields(values));
    if (isSaved) {
      onSaved?.();
    }
  }

  return {
    control,
    avatar,
    savedHandle: profile?.handle,
    hasUnsavedChanges: formState.isDirty || avatar.hasChanged,
    focusField: setFocus,
    saveError,
    canSave: isOnline && !avatar.isPicking,
    isSaving: formState.isSubmitting,
    submitForm: (onSaved) => handleSubmit((values) => saveValues(values, onSaved))(),
  };
}
