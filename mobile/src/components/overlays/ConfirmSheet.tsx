import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import type { IconName } from '~/atoms/Icon';
import { useIsShortWindow } from '~/components/layout/useIsShortWindow';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { ErrorNotice } from '~/components/states/ErrorNotice';

/** Side by side where both labels fit, which leaves more of a short window to the content. */
const ROW_STYLE = { flexDirection: 'row-reverse', flexWrap: 'wrap' } as const;
const BUTTON_STYLE = { flexGrow: 1, flexShrink: 1 };

type ConfirmSheetProps = Omit<SheetProps, 'footer'> & {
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
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  const footer = (
    <>
      {error !== undefined && <ErrorNotice message={error} />}

      <Column $gap="md" style={isShortWindow && ROW_STYLE}>
        <Button
          style={BUTTON_STYLE}
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          icon={confirmIcon}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          style={BUTTON_STYLE}
          variant="neutral"
          label={cancelLabel ?? t('actions.cancel')}
          isDisabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </Column>
    </>
  );

  return <Sheet {...sheetProps} footer={footer} />;
}
