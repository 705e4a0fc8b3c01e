import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import type { IconName } from '~/atoms/Icon';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { Notice } from '~/components/states/Notice';

type ConfirmSheetProps = SheetProps & {
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  /** Does not close the sheet: the caller closes it once the operation has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the last attempt failed. */
  error?: string;
};

export function ConfirmSheet({
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      {children}
      {error !== undefined && <Notice tone="danger" icon="alert-circle-outline" message={error} />}
      <Column $gap="md">
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          icon={confirmIcon}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          variant="neutral"
          label={cancelLabel ?? t('actions.cancel')}
          isDisabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
