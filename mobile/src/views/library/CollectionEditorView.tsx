import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Fill } from '~/atoms/Flex';
import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { CollectionMosaic } from '~/components/builds/CollectionMosaic';
import { FormLayout } from '~/components/layout/FormLayout';
import { HeaderButton } from '~/components/layout/HeaderButton';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { DeleteCollectionButton } from '~/components/library/DeleteCollectionButton';
import { VisibilityField } from '~/components/library/VisibilityField';
import { DiscardChangesSheet } from '~/components/overlays/DiscardChangesSheet';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { useCollectionEditor } from '~/hooks/library/useCollectionEditor';
import { useIsOnline } from '~/hooks/useIsOnline';
import { inputLimits, type Collection } from '~/store/api';

const PLACEHOLDER_COVERS = (['city', 'technic', 'botanicals'] as const).map((theme) => ({
  theme,
  smallThumbnailUrl: null,
}));

type CollectionEditorViewProps = {
  /** Undefined for a new collection. */
  collection: Collection | undefined;
};

export function CollectionEditorView({ collection }: CollectionEditorViewProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const editor = useCollectionEditor(collection);

  return (
    <Screen>
      <ScreenHeader
        backKind="close"
        title={t(collection ? 'collection.editTitle' : 'collection.newTitle')}
        onBack={navigation.goBack}
        actions={
          <HeaderButton
            label={t('common:actions.save')}
            isLoading={editor.isSaving}
            isDisabled={!isOnline}
            onPress={editor.submitForm}
          />
        }
      />
      <FormLayout>
        {!isOnline && <OfflineBanner message={t('common:offline.reconnectToSave')} />}
        <CollectionMosaic
          covers={collection?.covers.length ? collection.covers : PLACEHOLDER_COVERS}
        />
        <ControlledTextField
          control={editor.control}
          name="name"
          label={t('collection.name')}
          placeholder={t('collection.namePlaceholder')}
          characterLimit={inputLimits.CollectionName.maxLength}
          enterKeyHint="done"
        />
        <Controller
          control={editor.control}
          name="visibility"
          render={({ field }) => <VisibilityField value={field.value} onChange={field.onChange} />}
        />
        <Fill />
        {collection && (
          <DeleteCollectionButton
            collection={collection}
            onDeleted={editor.closeDeletedCollection}
          />
        )}
      </FormLayout>
      <DiscardChangesSheet {...editor.discardSheetProps} />
    </Screen>
  );
}
