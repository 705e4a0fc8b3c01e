import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Avatar, type AvatarUser } from '~/atoms/Avatar';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { ActionSheet } from '~/components/overlays/ActionSheet';
import { AvatarRing } from '~/components/profile/AvatarRing';
import type { AvatarDraft } from '~/hooks/profile/useAvatarDraft';
import { radii } from '~/styles/theme';

const AVATAR_SIZE = 72;

type AvatarButtonProps = { user: Omit<AvatarUser, 'avatarUrl'>; avatar: AvatarDraft };

/** Opens the photo picker, or a menu when there is a photo to replace or remove. */
export function AvatarButton({ user, avatar }: AvatarButtonProps): ReactElement {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { url, isPicking, pickAvatar, removeAvatar } = avatar;

  return (
    <>
      <PressableScale
        aria-label={t(url === null ? 'avatar.add' : 'avatar.change')}
        aria-busy={isPicking}
        disabled={isPicking}
        onPress={url === null ? pickAvatar : () => setIsMenuOpen(true)}>
        <AvatarRing>
          <Avatar isPale user={{ ...user, avatarUrl: url }} size={AVATAR_SIZE} />
        </AvatarRing>
        <CameraMark>
          {isPicking ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="camera" size={16} color="onAccent" />
          )}
        </CameraMark>
      </PressableScale>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('avatar.title')}
        actions={[
          { label: t('avatar.choose'), icon: 'image-outline', onPress: pickAvatar },
          {
            label: t('avatar.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removeAvatar,
          },
        ]}
      />
    </>
  );
}

const CameraMark = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  align-items: center;
  justify-content: center;
  width: 28px;
  height: 28px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
