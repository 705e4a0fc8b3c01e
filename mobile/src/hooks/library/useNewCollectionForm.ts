import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCollectionNameSchema } from '~/hooks/library/useCollectionNameSchema';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { type Collection, useCreateCollectionMutation } from '~/store/api';

interface NewCollectionForm {
  control: Control<{ name: string }>;
  isSaving: boolean;
  saveError: string | undefined;
  submitForm: () => void;
}

export function useNewCollectionForm(
  onCreated: (collection: Collection) => void
): NewCollectionForm {
  const getErrorMessage = useErrorMessage();
  const [createCollection, { isLoading, error }] = useCreateCollectionMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: useCollectionNameSchema() })),
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(async (body) => {
    // The keyboard's Done key stays enabled during the request.
    if (isLoading) {
      return;
    }
    const { data: collection } = await createCollection({ body });
    if (collection) {
      onCreated(collection);
    }
  });

  return { control, isSaving: isLoading, saveError: error && getErrorMessage(error), submitForm };
}
