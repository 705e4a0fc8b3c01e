import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuildDetailsForm, type BuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { useFormScreen, type FormScreen } from '~/hooks/forms/useFormScreen';
import { useUpdateBuildMutation, type Build } from '~/store/api';
import { toBuildDetailsValues } from '~/utils/capture/buildDetails';

const KEEP_EDITS = { keepDirty: true, keepDirtyValues: true, keepErrors: true, keepTouched: true };

interface BuildEditor extends Pick<FormScreen, 'discardSheetProps'> {
  control: BuildDetailsForm['control'];
  isSaving: boolean;
  submitForm: () => void;
}

export function useEditBuild(build: Build): BuildEditor {
  const { t } = useTranslation('build');
  const [updateBuild, { isLoading }] = useUpdateBuildMutation();
  const { control, formState, handleSubmit, reset } = useBuildDetailsForm(
    toBuildDetailsValues(build)
  );
  const { discardSheetProps, saveAndClose } = useFormScreen(
    Object.keys(formState.dirtyFields).length > 0
  );

  // The form can open on the offline copy, whose outdated values must not be saved back.
  useEffect(() => reset(toBuildDetailsValues(build), KEEP_EDITS), [build, reset]);

  return {
    control,
    discardSheetProps,
    isSaving: isLoading,
    submitForm: handleSubmit((body) =>
      saveAndClose(updateBuild({ id: build.id, body }).unwrap(), t('edit.saved'))
    ),
  };
}
