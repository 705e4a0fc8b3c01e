import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/atoms/lists/ListGroup';
import { FormLayout } from '~/components/layout/FormLayout';
import { HeaderButton } from '~/components/layout/HeaderButton';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { DiscardChangesSheet } from '~/components/overlays/DiscardChangesSheet';
import { ColorField } from '~/components/profile/editor/ColorField';
import { FavoriteThemesRow } from '~/components/profile/editor/FavoriteThemesRow';
import { IdentityFields } from '~/components/profile/editor/IdentityFields';
import { PatternField } from '~/components/profile/editor/PatternField';
import { PinnedBuildsRow } from '~/components/profile/editor/PinnedBuildsRow';
import { ProfilePreview } from '~/components/profile/editor/ProfilePreview';
import { SaveNotice } from '~/components/profile/editor/SaveNotice';
import { useFormScreen } from '~/hooks/forms/useFormScreen';
import { useProfileForm } from '~/hooks/profile/useProfileForm';
import { useOwnProfile } from '~/hooks/useAccount';
import { useToast } from '~/hooks/useToast';
import type { RootScreenProps } from '~/navigation/routes';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { showToast } = useToast();
  const form = useProfileForm(useOwnProfile());
  const { discardSheetProps, closeScreen } = useFormScreen(form.hasUnsavedChanges);

  function handleSaved(): void {
    showToast({ message: t('editor.saved') });
    closeScreen();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('editor.title')}
        backKind="close"
        onBack={navigation.goBack}
        actions={
          <HeaderButton
            label={t('common:actions.save')}
            isLoading={form.isSaving}
            isDisabled={!form.canSave}
            onPress={() => form.submitForm(handleSaved)}
          />
        }
      />
      <SaveNotice error={form.saveError} />
      <FormLayout>
        <ProfilePreview form={form} />
        <ColorField control={form.control} />
        <PatternField control={form.control} />
        <IdentityFields form={form} />
        <ListGroup>
          <FavoriteThemesRow control={form.control} />
          <PinnedBuildsRow control={form.control} />
        </ListGroup>
      </FormLayout>
      <DiscardChangesSheet {...discardSheetProps} />
    </Screen>
  );
}
