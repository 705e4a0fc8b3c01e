import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Avatar } from '~/atoms/Avatar';
import { Row } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { SetThemeTag } from '~/components/setThemes/SetThemeTag';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { Build } from '~/store/api';
import { sizes, spacing } from '~/styles/theme';
import { formatDate } from '~/utils/formatTime';

type BuildHeadingProps = { build: Build };

/** The title, set theme, owner and date of a ready build. */
export function BuildHeading({ build }: BuildHeadingProps): ReactElement {
  const { t } = useTranslation('build');
  const { openProfile, openSetTheme } = useCommunityNavigation();
  const { getSetTheme } = useSetThemes();
  const { handle } = build.owner;
  const date = formatDate(build.isOwn ? build.createdAt : (build.publishedAt ?? build.createdAt));
  const byline = t('details.byline', { handle, date });
  const status = build.hidden ? 'hidden' : build.isOwn && build.isPublished && 'published';

  return (
    <Container>
      <WrappingRow>
        <Title role="heading" variant="heading">
          {build.title}
        </Title>
        <SetThemeTag
          setTheme={getSetTheme(build.theme)}
          onPress={() => openSetTheme(build.theme)}
        />
      </WrappingRow>
      <BylineRow>
        <OwnerLink role="link" aria-label={byline} onPress={() => openProfile(handle)}>
          <Avatar user={build.owner} size={26} />
          <ShrinkingText variant="caption" color="textMuted">
            {byline}
          </ShrinkingText>
        </OwnerLink>
        {status && (
          <BadgeRow>
            <StatusBadge status={status} />
          </BadgeRow>
        )}
      </BylineRow>
    </Container>
  );
}

// The negative margins take back the space that the 44-point targets add around their content.
const Container = styled.View`
  margin: -${spacing.sm}px 0;
`;

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

const BylineRow = styled(WrappingRow)`
  margin-top: -${spacing.sm}px;
  pointer-events: box-none;
`;

const BadgeRow = styled(Row)`
  min-height: ${sizes.target}px;
`;

const OwnerLink = styled(PressableScale)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.target}px;
`;

const ShrinkingText = styled(AppText)`
  flex-shrink: 1;
`;

const Title = styled(ShrinkingText)`
  margin-top: ${spacing.sm}px;
`;
