import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { FormLayout } from '~/components/layout/FormLayout';
import { FormTextButton } from '~/components/layout/FormTextButton';
import { LargeHeader } from '~/components/layout/LargeHeader';
import { Screen } from '~/components/layout/Screen';
import { ColorField } from '~/components/profile/editor/ColorField';
import { IdentityFields } from '~/components/profile/editor/IdentityFields';
import { ProfilePreview } from '~/components/profile/editor/ProfilePreview';
import { SaveNotice } from '~/components/profile/editor/SaveNotice';
import { useProfileForm } from '~/hooks/profile/useProfileForm';
import { useAppDispatch } from '~/store/hooks';
import { signOut } from '~/store/sessionThunks';

/** The root navigator replaces this screen with the tabs once the account has a profile. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const form = useProfileForm(null);

  return (
    <Screen>
      <LargeHeader title={t('setup.title')} />
      <SaveNotice error={form.saveError} />
      <FormLayout
        footer={
          <Button
            label={t('setup.submit')}
            isLoading={form.isSaving}
            isDisabled={!form.canSave}
            onPress={form.submitForm}
          />
        }>
        <AppText color="textMuted">{t('setup.message')}</AppText>
        <ProfilePreview form={form} />
        <IdentityFields form={form} />
        <ColorField control={form.control} />
        <FormTextButton label={t('setup.signOut')} onPress={() => dispatch(signOut())} />
      </FormLayout>
    </Screen>
  );
}
