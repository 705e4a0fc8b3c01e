import { useNavigation } from '@react-navigation/native';

import { useDiscardConfirmation } from '~/hooks/forms/useDiscardConfirmation';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';

export interface FormScreen {
  /** Spread these onto `DiscardChangesSheet`. */
  discardSheetProps: ReturnType<typeof useDiscardConfirmation>['discardSheetProps'];
  /** Closes the screen once `request` resolves. When it rejects, the form stays as it is. */
  saveAndClose: (request: Promise<unknown>, successMessage: string) => Promise<void>;
  /** Closes the screen without asking about unsaved changes. */
  closeScreen: () => void;
}

/** Saving and leaving, for a stack screen that edits one record. */
export function useFormScreen(hasUnsavedChanges: boolean): FormScreen {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { discardSheetProps, skipConfirmation } = useDiscardConfirmation(hasUnsavedChanges);

  function closeScreen(): void {
    skipConfirmation();
    navigation.goBack();
  }

  return {
    discardSheetProps,
    closeScreen,
    async saveAndClose(request, successMessage) {
      try {
        await request;
      } catch (error) {
        showToast({ tone: 'error', message: getErrorMessage(error) });
        return;
      }
      showToast({ message: successMessage });
      closeScreen();
    },
  };
}
