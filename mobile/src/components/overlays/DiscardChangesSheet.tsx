import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';

type DiscardChangesSheetProps = { isOpen: boolean; onClose: () => void; onConfirm: () => void };

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
    />
  );
}
