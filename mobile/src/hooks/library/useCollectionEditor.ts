import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useClosePreviousScreen } from '~/hooks/app/useClosePreviousScreen';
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

interface CollectionEditor extends Pick<FormScreen, 'discardSheetProps'> {
  control: Control<CollectionValues>;
  isSaving: boolean;
  submitForm: () => void;
  /** Closes the editor, and the collection's page if the editor was opened from it. */
  closeDeletedCollection: () => void;
}

/** Edits `collection`, or creates one when it is undefined. */
export function useCollectionEditor(collection: Collection | undefined): CollectionEditor {
  const { t } = useTranslation('library');
  const closeCollectionPage = useClosePreviousScreen(['Collection']);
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
  const { closeScreen, discardSheetProps, saveAndClose } = useFormScreen(formState.isDirty);

  async function createAndSelectCollection(body: CollectionValues): Promise<void> {
    const { id } = await createCollection({ body }).unwrap();
    dispatch(libraryFiltersChanged({ ...CLOSED_SEARCH, collectionId: id }));
  }

  return {
    discardSheetProps,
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
    closeDeletedCollection() {
      closeCollectionPage();
      closeScreen();
    },
  };
}
