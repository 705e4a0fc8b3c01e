import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { useLinkRevocation } from '~/hooks/sharing/useLinkRevocation';

type RevokeLinkSheetProps = { buildId: string; onRevoked: () => void; onClose: () => void };

/** Mount it to open it, so that an earlier failure is not shown again. */
export function RevokeLinkSheet({
  buildId,
  onRevoked,
  onClose,
}: RevokeLinkSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isRevoking, errorMessage, revokeLink } = useLinkRevocation(buildId, onRevoked);

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('revoke.title')}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      confirmIcon="link-variant-off"
      cancelLabel={t('revoke.cancel')}
      isLoading={isRevoking}
      error={errorMessage}
      onConfirm={revokeLink}
      onClose={onClose}
    />
  );
}
