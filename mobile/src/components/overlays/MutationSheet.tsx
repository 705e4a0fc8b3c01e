import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useToast } from '~/hooks/useToast';

type MutationSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onConfirm' | 'isLoading' | 'error'
> & {
  /** When it rejects, the sheet stays open and shows the error. */
  onSubmit: () => Promise<unknown>;
  /** Called after `onClose`. */
  onSuccess?: () => void;
  successMessage: string;
  requiresConnection?: boolean;
};

/** Confirms a request, sends it and reports the result. It is open for as long as it is mounted. */
export function MutationSheet({
  onSubmit,
  onSuccess,
  successMessage,
  requiresConnection = true,
  isConfirmDisabled,
  children,
  ...sheetProps
}: MutationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isUnavailable = !useIsOnline() && requiresConnection;
  const [request, setRequest] = useState<{ isLoading: boolean; error?: string }>({
    isLoading: false,
  });

  async function submitRequest(): Promise<void> {
    setRequest({ isLoading: true });
    try {
      await onSubmit();
    } catch (error) {
      setRequest({ isLoading: false, error: getErrorMessage(error) });
      return;
    }
    showToast({ message: successMessage });
    sheetProps.onClose();
    onSuccess?.();
  }

  // Android's back button reaches a locked sheet, and a closed sheet could not show a failure.
  function closeUnlessLoading(): void {
    if (!request.isLoading) {
      sheetProps.onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      {...request}
      isOpen
      isLocked={request.isLoading}
      isConfirmDisabled={isConfirmDisabled || isUnavailable}
      onClose={closeUnlessLoading}
      onConfirm={submitRequest}>
      {children}
      {isUnavailable && <OfflineBanner message={t('offline.reconnect')} />}
    </ConfirmSheet>
  );
}
