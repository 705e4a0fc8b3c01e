import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormScreen, type FormScreen } from '~/hooks/forms/useFormScreen';
import { useCollectionNameSchema } from '~/hooks/library/useCollectionNameSchema';
import {
  enumValues,
  useCreateCollectionMutation,
  useUpdateCollectionMutation,
  type Collection,
} from '~/store/api';
import { useAppDispatch } from '~/store/hooks';
import { CLOSED_SEARCH, libraryFiltersChanged } from '~/store/library/libraryFiltersSlice';

type CollectionValues = Pick<Collection, 'name' | 'visibility'>;

interface CollectionEditor extends Omit<FormScreen, 'saveAndClose'> {
  control: Control<CollectionValues>;
  isSaving: boolean;
  submitForm: () => void;
}

/** Edits `collection`, or creates one when it is undefined. */
export function useCollectionEditor(collection: Collection | undefined): CollectionEditor {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const [createCollection] = useCreateCollectionMutation();
  const [updateCollection] = useUpdateCollectionMutation();
  const { control, formState, handleSubmit } = useForm<CollectionValues>({
    resolver: zodResolver(
      z.object({ name: useCollectionNameSchema(), visibility: z.enum(enumValues.Visibility) })
    ),
    defaultValues: {
      name: collection?.name ?? '',
      visibility: collection?.visibility ?? 'private',
    },
  });
  const { saveAndClose, ...formScreen } = useFormScreen(formState.isDirty);

  async function createAndSelectCollection(body: CollectionValues): Promise<void> {
    const { id } = await createCollection({ body }).unwrap();
    dispatch(libraryFiltersChanged({ ...CLOSED_SEARCH, collectionId: id }));
  }

  return {
    ...formScreen,
    control,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit((body) =>
      collection
        ? saveAndClose(
            updateCollection({ id: collection.id, body }).unwrap(),
            t('collection.saved')
          )
        : saveAndClose(createAndSelectCollection(body), t('collection.created'))
    ),
  };
}
