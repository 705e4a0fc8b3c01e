import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '~/components/overlays/MutationSheet';
import { type UserSummary, useUnblockUserMutation } from '~/store/api';

type UnblockSheetProps = { user: UserSummary; onClose: () => void };

export function UnblockSheet({ user: { id, handle }, onClose }: UnblockSheetProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'blocked' });
  const [unblockUser] = useUnblockUserMutation();

  return (
    <MutationSheet
      title={t('confirmTitle')}
      message={t('confirmMessage', { handle })}
      confirmLabel={t('unblock')}
      successMessage={t('done', { handle })}
      onSubmit={() => unblockUser({ userId: id }).unwrap()}
      onClose={onClose}
    />
  );
}
