import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { ActionSheet } from '~/components/overlays/ActionSheet';
import { MutationSheet } from '~/components/overlays/MutationSheet';
import { useClosePreviousScreen } from '~/hooks/app/useClosePreviousScreen';
import { useLinkActions } from '~/hooks/sharing/useLinkActions';
import { type Profile, useBlockUserMutation } from '~/store/api';

type ProfileMenuProps = { profile: Profile; onBlocked: () => void };

/** The More button of another builder's profile. */
export function ProfileMenu({ profile, onBlocked }: ProfileMenuProps): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'sharing']);
  const { id, handle, displayName, shareUrl } = profile;
  const { copyLink } = useLinkActions({ url: shareUrl, title: displayName });
  const [blockUser] = useBlockUserMutation();
  const closeBuilderContent = useClosePreviousScreen(['BuildDetail', 'Collection']);
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="overlay"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={displayName}
        actions={[
          { label: t('sharing:sheet.copy'), icon: 'content-copy', onPress: copyLink },
          {
            label: t('block.action'),
            description: t('block.description'),
            icon: 'account-cancel-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      {openSheet === 'block' && (
        <MutationSheet
          isDestructive
          title={t('block.title')}
          message={t('block.message', { handle })}
          confirmLabel={t('block.action')}
          confirmIcon="account-cancel-outline"
          successMessage={t('block.done', { handle })}
          onSubmit={() => blockUser({ body: { userId: id } }).unwrap()}
          onSuccess={() => {
            closeBuilderContent();
            onBlocked();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
