import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { type FollowTarget, useFollow } from '~/hooks/profile/useFollow';
import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useToast } from '~/hooks/useToast';
import { spacing } from '~/styles/theme';

type FollowButtonProps = {
  user: FollowTarget;
  /** The look of "Follow". "Following" is always neutral. */
  variant?: 'filled' | 'outlined';
  /** Offers Undo after an unfollow, for a list that then drops the row. */
  hasUndo?: boolean;
};

/** Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  variant = 'outlined',
  hasUndo = false,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation(['profile', 'common']);
  const { showToast } = useToast();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { isFollowing, setFollowing } = useFollow(user);
  const { handle } = user;
  const onlineHint = isFollowing ? t('follow.unfollowHint') : undefined;

  function toggleFollow(): void {
    void setFollowing(!isFollowing);
    if (isFollowing && hasUndo) {
      const action = { label: t('follow.undo'), onPress: () => setFollowing(true) };
      showToast({ tone: 'info', message: t('follow.unfollowed', { handle }), action });
    }
  }

  return user.id === account.id ? null : (
    <FixedWidthButton
      isCompact
      variant={isFollowing ? 'neutral' : variant}
      label={t(isFollowing ? 'follow.following' : 'follow.follow')}
      aria-label={t(isFollowing ? 'follow.followingLabel' : 'follow.followLabel', { handle })}
      accessibilityHint={isOnline ? onlineHint : t('common:offline.note')}
      isDisabled={!isOnline}
      onPress={toggleFollow}
    />
  );
}

const FixedWidthButton = styled(Button)`
  min-width: 100px;
  padding: 0 ${spacing.md}px;
`;
