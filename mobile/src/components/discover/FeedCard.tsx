import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Avatar } from '~/atoms/Avatar';
import { Badge } from '~/atoms/Badge';
import { cardSurface } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import { SetThemeTag } from '~/components/setThemes/SetThemeTag';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { BuildSummary } from '~/store/api';
import { radii, sizes, spacing } from '~/styles/theme';
import { formatRelativeTime } from '~/utils/formatTime';

const IMAGE_ASPECT_RATIO = 1.3;
const AVATAR_SIZE = 36;
const SKELETON_CARD_COUNT = 3;

type FeedCardProps = { build: BuildSummary };

/**
 * The whole card opens the build. VoiceOver cannot reach controls inside an accessible element, so
 * the caption, not the card, is the button that screen readers see.
 */
export const FeedCard = memo(function FeedCard({ build }: FeedCardProps): ReactElement {
  const { t } = useTranslation(['discover', 'common', 'profile']);
  const { getSetTheme } = useSetThemes();
  const { openBuild, openViewer, openProfile, openSetTheme } = useCommunityNavigation();
  const { id, title, theme, owner, pieceCount, publishedAt } = build;
  const { displayName, handle } = owner;

  return (
    <Slot>
      <PressableCard accessible={false} role="none" onPress={() => openBuild(id)}>
        <Thumbnail themeSlug={theme} url={build.thumbnailUrl}>
          <SetThemeTag setTheme={getSetTheme(theme)} onPress={() => openSetTheme(theme)} />
          <Link role="link" aria-label={t('card.openViewer')} onPress={() => openViewer(id)}>
            <Badge icon="rotate-3d-variant" iconColor="accent" label={t('card.viewerBadge')} />
          </Link>
        </Thumbnail>
        <Caption $gap="sm">
          <Link
            role="link"
            aria-label={t('profile:builderLabel', { displayName, handle })}
            onPress={() => openProfile(handle)}>
            <Avatar user={owner} size={AVATAR_SIZE} />
          </Link>
          <Fill accessible role="button" aria-label={t('card.label', { title, handle })}>
            <AppText variant="subheading" align="left" numberOfLines={2}>
              {title}
            </AppText>
            <Details>
              <Byline>
                <Handle
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}>{`@${handle}`}</Handle>
                {publishedAt !== null && (
                  <Age
                    variant="caption"
                    color="textMuted">{` · ${formatRelativeTime(publishedAt)}`}</Age>
                )}
              </Byline>
              {pieceCount !== null && (
                <AppText variant="caption" color="textMuted">
                  {t('common:counts.pieces', { count: pieceCount })}
                </AppText>
              )}
            </Details>
          </Fill>
        </Caption>
      </PressableCard>
    </Slot>
  );
});

export function FeedSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Slot key={index}>
          <SkeletonCard>
            <Skeleton aspectRatio={IMAGE_ASPECT_RATIO} radius={0} />
            <Caption $gap="md">
              <Skeleton width={sizes.target} height={sizes.target} radius={radii.pill} />
              <Fill $gap="sm">
                <Skeleton width="65%" height={16} />
                <Skeleton width="40%" height={12} />
              </Fill>
            </Caption>
          </SkeletonCard>
        </Slot>
      ))}
    </SkeletonGroup>
  );
}

const Slot = styled.View`
  padding: 0 ${spacing.screen}px ${spacing.lg}px;
`;

const PressableCard = styled(PressableScale)`
  ${cardSurface}
`;

const SkeletonCard = styled.View`
  ${cardSurface}
`;

const Thumbnail = styled(BuildThumbnail)`
  flex-direction: row;
  align-items: flex-start;
  justify-content: space-between;
  aspect-ratio: ${IMAGE_ASPECT_RATIO};
  padding: 3px ${spacing.md}px;
`;

const Link = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  min-width: ${sizes.target}px;
  min-height: ${sizes.target}px;
`;

const Caption = styled(Row)`
  padding: ${spacing.sm}px 14px ${spacing.md}px 10px;
`;

const Details = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

const Byline = styled(Row)`
  max-width: 100%;
`;

const Handle = styled(AppText)`
  flex-shrink: 1;
`;

const Age = styled(AppText)`
  flex-shrink: 0;
`;
