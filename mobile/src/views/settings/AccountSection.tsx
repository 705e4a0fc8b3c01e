import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { DeleteAccountSheet } from '~/components/settings/DeleteAccountSheet';
import { SignOutSheet } from '~/components/settings/SignOutSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [sheetName, setSheetName] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="logout"
          label={t('signOut.action')}
          accessory={null}
          onPress={() => setSheetName('signOut')}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('deleteAccount.action')}
          accessory={null}
          onPress={() => setSheetName('deleteAccount')}
        />
      </ListGroup>
      {sheetName === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheetName === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
