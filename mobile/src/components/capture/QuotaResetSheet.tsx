import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaMeter } from '~/components/capture/QuotaMeter';
import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { useAccount } from '~/hooks/useAccount';
import { formatDayMonth } from '~/utils/formatTime';

type QuotaResetSheetProps = { onSaveForLater: () => void; onClose: () => void };

/** Replaces the Paywall for a user whose plan has no upgrade. */
export function QuotaResetSheet({
  onSaveForLater,
  onClose,
}: QuotaResetSheetProps): ReactElement | null {
  const { t } = useTranslation(['capture', 'common']);
  const { plan, quota } = useAccount();

  function handleConfirm(): void {
    onClose();
    onSaveForLater();
  }

  return quota.resetsAt === null ? null : (
    <ConfirmSheet
      isOpen
      title={t('quota.resetTitle', { date: formatDayMonth(quota.resetsAt) })}
      message={t('quota.resetMessage', { limit: quota.limit })}
      confirmLabel={t('form.saveForLater')}
      cancelLabel={t('common:discardChanges.cancel')}
      onConfirm={handleConfirm}
      onClose={onClose}>
      <QuotaMeter planId={plan.id} quota={quota} />
    </ConfirmSheet>
  );
}
