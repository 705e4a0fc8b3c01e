import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';
import type { Builder } from '~/store/api';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { changeFollow } from '~/store/profile/followThunks';
import { selectPendingFollow } from '~/store/profile/pendingFollowsSlice';

export type FollowTarget = Pick<Builder, 'id' | 'handle' | 'isFollowing'>;

interface Follow {
  /** Includes a change that the server has not confirmed yet. */
  isFollowing: boolean;
  /** Never rejects: a failure rolls back and shows a toast. */
  setFollowing: (isFollowing: boolean) => Promise<void>;
}

export function useFollow({ id, handle, isFollowing }: FollowTarget): Follow {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const pendingState = useAppSelector((state) => selectPendingFollow(state, id));

  return {
    isFollowing: pendingState ?? isFollowing,
    async setFollowing(shouldFollow) {
      try {
        await dispatch(changeFollow(id, shouldFollow));
      } catch (error) {
        const message = t('follow.failed', { handle, reason: getErrorMessage(error) });
        showToast({ tone: 'error', message });
      }
    },
  };
}
