import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { Column } from '~/atoms/Flex';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { BuildGrid, BuildGridSkeleton } from '~/components/builds/BuildGrid';
import { PublishedBuildTile } from '~/components/discover/PublishedBuildTile';
import { CollectionTile } from '~/components/profile/CollectionTile';
import { FollowButton } from '~/components/profile/FollowButton';
import { NothingPublishedState } from '~/components/profile/NothingPublishedState';
import { ProfileSummary } from '~/components/profile/ProfileSummary';
import { SetThemeChips } from '~/components/setThemes/SetThemeChips';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useTabListRef } from '~/hooks/discover/useTabListRef';
import type { ProfilePage } from '~/hooks/profile/useProfilePage';
import type { HeroScroll } from '~/hooks/useHeroScroll';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { BuildSummary, Collection, Profile } from '~/store/api';
import { spacing } from '~/styles/theme';

type ProfileItem = BuildSummary | Collection;

type ProfileListHeaderProps = { profile: Profile; page: ProfilePage };

type ProfileContentViewProps = ProfileListHeaderProps & Pick<HeroScroll, 'onScroll'>;

/** One list shows both segments, so that switching between them keeps the scroll position. */
export function ProfileContentView({
  profile,
  page,
  onScroll,
}: ProfileContentViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useTabListRef<ProfileItem>();
  const { segment, builds, collections } = page;
  const list =
    segment === 'builds'
      ? builds
      : { ...collections, items: collections.data?.items ?? [], hasData: !!collections.data };

  function renderTile(item: ProfileItem): ReactElement {
    if ('covers' in item) {
      return <CollectionTile collection={item} />;
    }
    const isPinned = profile.pinnedBuilds.some(({ id }) => id === item.id);
    return <PublishedBuildTile isOwnerImplied build={item} isPinned={isPinned} />;
  }

  return (
    <BuildGrid<ProfileItem>
      ref={listRef}
      {...(segment === 'builds' && builds.listProps)}
      isRefreshing={page.profileQuery.isRefreshing}
      onRefresh={page.refreshPage}
      onScroll={onScroll}
      progressViewOffset={insets.top}
      data={list.items}
      keyExtractor={({ id }) => id}
      renderTile={renderTile}
      ListHeaderComponent={<ProfileListHeader profile={profile} page={page} />}
      ListEmptyComponent={
        <ListPlaceholder list={list} skeleton={<BuildGridSkeleton />}>
          <NothingPublishedState subject={segment} handle={profile.handle} isOwn={profile.isOwn} />
        </ListPlaceholder>
      }
    />
  );
}

function ProfileListHeader({ profile, page }: ProfileListHeaderProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { getSetTheme } = useSetThemes();
  const action = profile.isOwn ? (
    <Button
      isCompact
      variant="outlined"
      icon="pencil-outline"
      label={t('common:actions.edit')}
      aria-label={t('editor.title')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  ) : (
    <FollowButton variant="filled" user={profile} />
  );

  return (
    <>
      <ProfileSummary profile={profile} action={action} />
      <QueryBanner queries={[page.profileQuery, page.builds, page.collections]} />
      <Filters $gap="xs">
        <Segments>
          <SegmentedControl
            label={t('segments.label')}
            options={[
              { value: 'builds', label: t('segments.builds') },
              { value: 'collections', label: t('segments.collections') },
            ]}
            value={page.segment}
            onChange={page.setSegment}
          />
        </Segments>
        {page.segment === 'builds' && profile.themes.length > 1 && (
          <SetThemeChips
            setThemes={profile.themes.map(getSetTheme)}
            selectedSlug={page.themeSlug}
            onChange={page.setThemeSlug}
          />
        )}
      </Filters>
    </>
  );
}

const Filters = styled(Column)`
  padding-bottom: ${spacing.sm}px;
`;

const Segments = styled.View`
  padding: 2px ${spacing.screen}px ${spacing.xs}px;
`;
