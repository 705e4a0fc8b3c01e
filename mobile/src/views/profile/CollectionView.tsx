import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { ClippedFill, Column } from '~/atoms/Flex';
import { Skeleton } from '~/atoms/Skeleton';
import { BuildGrid, BuildGridSkeleton } from '~/components/builds/BuildGrid';
import { CollectionMosaic, MOSAIC_ASPECT_RATIO } from '~/components/builds/CollectionMosaic';
import { PublishedBuildTile } from '~/components/discover/PublishedBuildTile';
import { BuilderRow } from '~/components/profile/BuilderRow';
import { NothingPublishedState } from '~/components/profile/NothingPublishedState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { CollectionPage } from '~/hooks/profile/useCollectionPage';
import type { CollectionDetail } from '~/store/api';
import { radii, spacing } from '~/styles/theme';
import { getHeaderListProps } from '~/utils/discover/getHeaderListProps';

type CollectionViewProps = { collection: CollectionDetail; page: CollectionPage };

export function CollectionView({ collection, page }: CollectionViewProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { openProfile } = useCommunityNavigation();
  const { collectionQuery, builds } = page;
  const { name, covers, buildCount, visibility, owner, isOwn } = collection;

  return (
    <>
      <QueryBanner queries={[collectionQuery, builds]} />
      <BuildGrid
        {...getHeaderListProps(builds, collectionQuery)}
        keyExtractor={({ id }) => id}
        renderTile={(build) => <PublishedBuildTile isOwnerImplied build={build} />}
        ListHeaderComponent={
          <Header>
            <Summary $gap="md">
              {covers.length > 0 && <CollectionMosaic covers={covers} />}
              <Column>
                <AppText role="heading" variant="heading">
                  {name}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {t(`collection.${visibility}`)}
                  {' · '}
                  {t('common:counts.builds', { count: buildCount })}
                </AppText>
              </Column>
            </Summary>
            <BuilderRow user={owner} onPress={() => openProfile(owner.handle)} />
          </Header>
        }
        ListEmptyComponent={
          <ListPlaceholder list={builds} skeleton={<BuildGridSkeleton />}>
            <NothingPublishedState subject="collectionBuilds" handle={owner.handle} isOwn={isOwn} />
          </ListPlaceholder>
        }
      />
    </>
  );
}

export function CollectionLoadingView(): ReactElement {
  return (
    <ClippedFill $gap="lg">
      <Summary $gap="md">
        <Skeleton aspectRatio={MOSAIC_ASPECT_RATIO} radius={radii.card} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="35%" height={14} />
        <Skeleton width="50%" height={48} radius={radii.pill} />
      </Summary>
      <BuildGridSkeleton />
    </ClippedFill>
  );
}

const Header = styled.View`
  gap: ${spacing.xs}px;
  padding-bottom: ${spacing.sm}px;
`;

const Summary = styled(Column)`
  padding: ${spacing.xs}px ${spacing.screen}px 0;
`;
