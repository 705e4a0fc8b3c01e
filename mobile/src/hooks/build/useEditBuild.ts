import { useTranslation } from 'react-i18next';

import { useBuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { useFormScreen, type FormScreen } from '~/hooks/useFormScreen';
import { useUpdateBuildMutation, type Build } from '~/store/api';
import { toBuildDetailsValues } from '~/utils/capture/buildDetails';

interface BuildEditor extends Pick<FormScreen, 'discardSheetProps'> {
  control: ReturnType<typeof useBuildDetailsForm>['control'];
  isSaving: boolean;
  submitForm: () => void;
}

export function useEditBuild(build: Build): BuildEditor {
  const { t } = useTranslation('build');
  const [updateBuild] = useUpdateBuildMutation();
  const { control, formState, handleSubmit } = useBuildDetailsForm(toBuildDetailsValues(build));
  const { discardSheetProps, saveAndClose } = useFormScreen(formState.isDirty);

  return {
    control,
    discardSheetProps,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit((body) =>
      saveAndClose(updateBuild({ id: build.id, body }).unwrap(), t('edit.saved'))
    ),
  };
}
