import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { PublishedBuildTile } from '~/components/discover/PublishedBuildTile';
import { SectionHeader } from '~/components/discover/SectionHeader';
import { BuilderRow } from '~/components/profile/BuilderRow';
import { FollowButton } from '~/components/profile/FollowButton';
import { useBuildOwner } from '~/hooks/build/useBuildOwner';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { Build } from '~/store/api';
import { spacing } from '~/styles/theme';

const STRIP_STYLE = { gap: spacing.md, paddingHorizontal: spacing.screen };

type BuildOwnerSectionProps = { build: Build };

/** The builder of someone else's build, and their other builds. */
export function BuildOwnerSection({ build }: BuildOwnerSectionProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const { openProfile } = useCommunityNavigation();
  const { profile, otherBuilds } = useBuildOwner(build);
  const { owner } = build;

  return (
    <Container>
      <BuilderRow
        user={owner}
        detail={profile && t('common:counts.builds', { count: profile.buildCount })}
        accessory={profile && <FollowButton user={profile} />}
        onPress={() => openProfile(owner.handle)}
      />
      {otherBuilds.length > 0 && (
        <>
          <SectionHeader title={t('details.moreBuilds')} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={STRIP_STYLE}>
            {otherBuilds.map((otherBuild) => (
              <Cell key={otherBuild.id}>
                <PublishedBuildTile build={otherBuild} isOwnerImplied />
              </Cell>
            ))}
          </ScrollView>
        </>
      )}
    </Container>
  );
}

// Runs from edge to edge, because its children apply the screen margin.
const Container = styled.View`
  margin: 0 -${spacing.screen}px;
  padding-top: ${spacing.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;

const Cell = styled.View`
  width: 150px;
`;
