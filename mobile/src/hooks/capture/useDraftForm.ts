import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BuildDetailsForm, useBuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { useAccount } from '~/hooks/useAccount';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useHaptics } from '~/hooks/useHaptics';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { useToast } from '~/hooks/useToast';
import type { RootScreenProps } from '~/navigation/routes';
import { api, toApiError } from '~/store/api';
import type { Draft } from '~/store/drafts/Draft';
import { selectHasUnsavedDrafts } from '~/store/drafts/draftSelectors';
import { activeDraftChanged, draftValuesChanged } from '~/store/drafts/draftsSlice';
import { submitDraft } from '~/store/drafts/uploadQueue';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import type { BuildDetails } from '~/utils/capture/buildDetails';

type PlanLimit = 'quota_exceeded' | 'too_many_photos';

interface DraftForm extends Pick<BuildDetailsForm, 'control'> {
  isSubmitting: boolean;
  submitError: string | null;
  /** The limit that stopped Generate, while its sheet is open. */
  reachedLimit: PlanLimit | null;
  closeLimitSheet: () => void;
  generateModel: () => void;
  saveForLater: () => void;
}

/** Every change is saved to the draft at once, so leaving the screen needs no confirmation. */
export function useDraftForm(
  draft: Draft,
  navigation: RootScreenProps<'BuildDetailsForm'>['navigation']
): DraftForm {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { showToast } = useToast();
  const { plan } = useAccount();
  const hasUnsavedDrafts = useAppSelector(selectHasUnsavedDrafts);
  const getErrorMessage = useErrorMessage();
  const openPaywall = useOpenPaywall('quota');
  const { control, formState, handleSubmit, subscribe } = useBuildDetailsForm(draft.values);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [reachedLimit, setReachedLimit] = useState<PlanLimit | null>(null);
  const draftId = draft.id;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftValuesChanged({ draftId, values })),
      }),
    [dispatch, draftId, subscribe]
  );

  const openMyBuilds = (): void => navigation.popTo('Tabs', { screen: 'MyBuilds' });

  function handleRejection(error: unknown): void {
    const { code } = toApiError(error);
    if (code !== 'quota_exceeded' && code !== 'too_many_photos') {
      setSubmitError(getErrorMessage(error));
      return;
    }
    dispatch(api.util.invalidateTags(['Account']));
    if (code === 'quota_exceeded' && plan.id !== 'master') {
      openPaywall();
    } else {
      setReachedLimit(code);
    }
  }

  async function submitDetails(details: BuildDetails): Promise<void> {
    setSubmitError(null);
    try {
      if (!(await dispatch(submitDraft(draft, details)))) {
        return;
      }
      playHaptic('success');
      if (navigation.isFocused()) {
        openMyBuilds();
      } else {
        showToast({ message: t('form.submitted', { title: details.title }) });
        navigation.goBack();
      }
    } catch (error) {
      handleRejection(error);
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitError,
    reachedLimit,
    closeLimitSheet: () => setReachedLimit(null),
    generateModel: handleSubmit(submitDetails),
    saveForLater() {
      dispatch(activeDraftChanged(null));
      if (!hasUnsavedDrafts) {
        showToast({ message: t('form.savedForLater') });
      }
      openMyBuilds();
    },
  };
}
