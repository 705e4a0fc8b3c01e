import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Avatar } from '~/atoms/Avatar';
import { Column, Row } from '~/atoms/Flex';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { Stat } from '~/atoms/Stat';
import { PlanBadge } from '~/components/PlanBadge';
import { AvatarRing } from '~/components/profile/AvatarRing';
import { ProfileBanner } from '~/components/profile/ProfileBanner';
import { SetThemeTag } from '~/components/setThemes/SetThemeTag';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { Profile } from '~/store/api';
import { applyOpacity, radii, sizes, spacing } from '~/styles/theme';
import { formatNumber } from '~/utils/formatNumber';

/** In points, below the status bar. */
export const PROFILE_BANNER_HEIGHT = 118;
const AVATAR_SIZE = 84;

type ProfileSummaryProps = {
  profile: Profile;
  /** Edit or Follow. */
  action: ReactNode;
};

/** The top of a profile, from the banner to the counts. It extends under the status bar. */
export function ProfileSummary({ profile, action }: ProfileSummaryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = useTheme().colors;
  const { getSetTheme } = useSetThemes();
  const { openSetTheme } = useCommunityNavigation();

  return (
    <>
      <ProfileBanner
        color={profile.profileColor}
        pattern={profile.bannerPattern}
        style={{ height: insets.top + PROFILE_BANNER_HEIGHT }}>
        {/* Keeps the status bar legible on the brightest profile colours. */}
        <LinearGradient
          colors={[applyOpacity(background, 0.5), applyOpacity(background, 0)]}
          style={{ height: 2 * insets.top }}
        />
      </ProfileBanner>
      <Body>
        <AvatarRow>
          <OverlappingRing>
            <Avatar isPale user={profile} size={AVATAR_SIZE} />
          </OverlappingRing>
          {action}
        </AvatarRow>
        <WrappingRow>
          <Name role="heading" variant="heading">
            {profile.displayName}
          </Name>
          {profile.badge === 'master' && <PlanBadge plan="master" />}
        </WrappingRow>
        <AppText variant="caption" color="textMuted">{`@${profile.handle}`}</AppText>
        {profile.bio !== null && (
          <Bio variant="label" weight="regular">
            {profile.bio}
          </Bio>
        )}
        <WrappingRow>
          {profile.favoriteThemes.map((slug) => (
            <SetThemeTag
              key={slug}
              setTheme={getSetTheme(slug)}
              onPress={() => openSetTheme(slug)}
            />
          ))}
        </WrappingRow>
        <ProfileStats profile={profile} />
      </Body>
    </>
  );
}

function ProfileStats({ profile }: Pick<ProfileSummaryProps, 'profile'>): ReactElement {
  const { t } = useTranslation('profile');
  const { openFollowList } = useCommunityNavigation();
  const { handle, buildCount, followerCount, followingCount } = profile;

  return (
    <Stats>
      <Stat value={formatNumber(buildCount)} label={t('stats.builds', { count: buildCount })} />
      <Stat
        value={formatNumber(followerCount)}
        label={t('stats.followers', { count: followerCount })}
        onPress={() => openFollowList({ handle, list: 'followers' })}
      />
      <Stat
        value={formatNumber(followingCount)}
        label={t('stats.following')}
        onPress={() => openFollowList({ handle, list: 'following' })}
      />
    </Stats>
  );
}

export function ProfileSummarySkeleton(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SkeletonGroup>
      <Skeleton height={insets.top + PROFILE_BANNER_HEIGHT} radius={0} />
      <Body $gap="md">
        <AvatarRow>
          <OverlappingRing>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          </OverlappingRing>
          <Skeleton width={100} height={sizes.target} radius={radii.button} />
        </AvatarRow>
        <Skeleton width="50%" height={22} />
        <Skeleton width="30%" height={12} />
        <Skeleton width="90%" height={14} />
        <Skeleton height={sizes.target} radius={radii.input} />
        <Skeleton height={sizes.target} radius={radii.input} />
      </Body>
    </SkeletonGroup>
  );
}

const Body = styled(Column)`
  padding: ${spacing.sm}px ${spacing.screen}px ${spacing.md}px;
`;

const AvatarRow = styled(Row)`
  align-items: flex-start;
  justify-content: space-between;
  padding-bottom: 6px;
`;

const OverlappingRing = styled(AvatarRing)`
  margin: -52px 0 0 -4px;
`;

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
  min-height: ${spacing.sm}px;
`;

const Name = styled(AppText)`
  max-width: 100%;
`;

const Bio = styled(AppText)`
  margin-top: 6px;
`;

const Stats = styled(Row)`
  margin-top: ${spacing.xs}px;
`;
