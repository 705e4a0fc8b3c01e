import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '~/atoms/forms/SelectField';
import { CollectionPickerSheet } from '~/components/library/CollectionPickerSheet';
import type { BuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { useListCollectionsQuery } from '~/store/api';
import { COLLECTION_ICONS } from '~/styles/collectionIcons';

type CollectionFieldProps = Pick<BuildDetailsForm, 'control'>;

/** A collection that has been deleted shows as Unsorted, which is where the build will go. */
export function CollectionField({ control }: CollectionFieldProps): ReactElement {
  const { t } = useTranslation(['library', 'capture']);
  const { field } = useController({ control, name: 'collectionId' });
  const { data } = useListCollectionsQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const collection = data?.items.find(({ id }) => id === field.value);
  const isNameUnknown = field.value !== null && !data;

  return (
    <>
      <SelectField
        label={t('capture:form.collection')}
        value={isNameUnknown ? undefined : (collection?.name ?? t('collection.unsorted'))}
        placeholder={t('collection.pickerTitle')}
        icon={COLLECTION_ICONS[collection?.visibility ?? 'unsorted']}
        onPress={() => setIsPickerOpen(true)}
      />
      <CollectionPickerSheet
        isOpen={isPickerOpen}
        selectedId={field.value}
        onSelect={(selectedCollection) => field.onChange(selectedCollection?.id ?? null)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
