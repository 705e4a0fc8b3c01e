import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/atoms/forms/SwitchRow';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import { Notice } from '~/components/states/Notice';
import { useManageSubscription } from '~/hooks/billing/useManageSubscription';
import { useAccount } from '~/hooks/useAccount';
import { useDeleteAccountMutation } from '~/store/api';
import { useAppDispatch } from '~/store/hooks';
import { signOut } from '~/store/sessionThunks';

type DeleteAccountSheetProps = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { plan } = useAccount();
  const dispatch = useAppDispatch();
  const manageSubscription = useManageSubscription();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <MutationSheet
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      confirmIcon="trash-can-outline"
      isConfirmDisabled={!isAcknowledged}
      successMessage={t('done')}
      onSubmit={() => deleteAccount().unwrap()}
      onSuccess={() => dispatch(signOut())}
      onClose={onClose}>
      {/* A Free account can have a subscription whose renewal the store is still retrying. */}
      {plan.id === 'free' ? (
        <Notice
          icon="credit-card-outline"
          title={t('subscriptionTitle')}
          message={t('subscriptionMessage')}
        />
      ) : (
        <Notice
          icon="credit-card-outline"
          title={t('paidSubscriptionTitle')}
          message={t('paidSubscriptionMessage')}
          action={{ label: t('manage'), onPress: manageSubscription }}
        />
      )}
      <ListGroup>
        <SwitchRow
          label={t('acknowledgement')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </ListGroup>
    </MutationSheet>
  );
}
