import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Avatar } from '~/atoms/Avatar';
import { Column } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { Skeleton } from '~/atoms/Skeleton';
import { SectionHeader } from '~/components/discover/SectionHeader';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { UserSummary } from '~/store/api';
import { radii, spacing } from '~/styles/theme';

const AVATAR_SIZE = 54;
const CELL_WIDTH = 82;
const SKELETON_CELL_COUNT = 5;

type TopBuildersProps = {
  /** Skeletons are shown while it is undefined. */
  builders: UserSummary[] | undefined;
};

export function TopBuilders({ builders }: TopBuildersProps): ReactElement {
  const { t } = useTranslation(['discover', 'profile']);
  const { openProfile } = useCommunityNavigation();

  return (
    <>
      <SectionHeader title={t('setTheme.topBuilders')} />
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: spacing.xs }}>
        {builders?.map(({ id, handle, ...user }) => (
          <PressableScale
            key={id}
            role="link"
            aria-label={t('profile:builderLabel', { displayName: user.displayName, handle })}
            onPress={() => openProfile(handle)}>
            <Cell $gap="xs">
              <Avatar user={user} size={AVATAR_SIZE} />
              <AppText variant="small" weight="regular" color="textMuted" numberOfLines={1}>
                {handle}
              </AppText>
            </Cell>
          </PressableScale>
        )) ??
          Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
            <Cell key={index} $gap="sm">
              <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
              <Skeleton width={AVATAR_SIZE} height={12} />
            </Cell>
          ))}
      </ScrollView>
    </>
  );
}

const Cell = styled(Column)`
  align-items: center;
  width: ${CELL_WIDTH}px;
  padding: 0 ${spacing.xs}px;
`;
