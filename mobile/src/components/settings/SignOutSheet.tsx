import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { Notice } from '~/components/states/Notice';
import { useAccount } from '~/hooks/useAccount';
import { selectDraftCount } from '~/store/drafts/draftSelectors';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { signOut } from '~/store/sessionThunks';

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { email } = useAccount();
  const dispatch = useAppDispatch();
  const draftCount = useAppSelector(selectDraftCount);
  const hasDrafts = draftCount > 0;

  function confirmSignOut(): void {
    onClose();
    void dispatch(signOut());
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('title')}
      message={t('message', { email })}
      confirmLabel={hasDrafts ? t('confirmWithDrafts', { count: draftCount }) : t('action')}
      isDestructive={hasDrafts}
      onConfirm={confirmSignOut}
      onClose={onClose}>
      {hasDrafts && (
        <Notice
          icon="alert-outline"
          title={t('draftsTitle', { count: draftCount })}
          message={t('draftsMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
