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
        <Row $gap="sm">
          <SetThemeTag
            setTheme={getSetTheme(build.theme)}
            onPress={() => openSetTheme(build.theme)}
          />
          {status && <StatusBadge status={status} />}
        </Row>
      </WrappingRow>

      <OwnerLink role="link" aria-label={byline} onPress={() => openProfile(handle)}>
        <Avatar user={build.owner} size={26} />
        <ShrinkingText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {byline}
        </ShrinkingText>
      </OwnerLink>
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

const OwnerLink = styled(PressableScale)`
  flex-direction: row;
  align-self: flex-start;
  align-items: center;
  gap: ${spacing.sm}px;
  max-width: 100%;
  min-height: ${sizes.target}px;
  margin-top: -${spacing.sm}px;
`;

const ShrinkingText = styled(AppText)`
  flex-shrink: 1;
`;

const Title = styled(ShrinkingText)`
  margin-top: ${spacing.sm}px;
`;
