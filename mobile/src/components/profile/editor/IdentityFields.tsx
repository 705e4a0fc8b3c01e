import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { HandleField } from '~/components/profile/editor/HandleField';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { inputLimits } from '~/store/api';

type IdentityFieldsProps = { form: ProfileForm };

export function IdentityFields({ form }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);

  return (
    <>
      <ControlledTextField
        control={form.control}
        name="displayName"
        label={t('displayName.label')}
        placeholder={t('displayName.placeholder')}
        characterLimit={inputLimits.DisplayName.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('handle')}
      />
      <HandleField form={form} />
      <ControlledTextField
        multiline
        control={form.control}
        name="bio"
        label={t('common:form.optionalLabel', { label: t('bio.label') })}
        placeholder={t('bio.placeholder')}
        characterLimit={inputLimits.Bio.maxLength}
      />
    </>
  );
}
