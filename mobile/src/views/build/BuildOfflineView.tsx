import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column, Row } from '~/atoms/Flex';
import { Stat } from '~/atoms/Stat';
import { SetNumberBadge } from '~/components/buildDetail/SetNumberBadge';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { SetThemeTag } from '~/components/setThemes/SetThemeTag';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { radii } from '~/styles/theme';
import { formatNumber } from '~/utils/formatNumber';
import { formatDate } from '~/utils/formatTime';

type BuildOfflineViewProps = { build: LibraryBuild };

/** The library's fields of an own build whose details have never been loaded on this phone. */
export function BuildOfflineView({ build }: BuildOfflineViewProps): ReactElement {
  const { t } = useTranslation('build');
  const navigation = useNavigation();
  const { getSetTheme } = useSetThemes();
  const { pieceCount, setNumber, theme } = build;

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollLayout>
        <OfflineBanner message={t('offlineMessage')} />
        <Thumbnail themeSlug={theme} url={build.smallThumbnailUrl} />
        <Column $gap="sm">
          <AppText role="heading" variant="heading">
            {build.title}
          </AppText>
          <Badges $gap="sm">
            <SetThemeTag setTheme={getSetTheme(theme)} />
            <StatusBadge status={build.hidden ? 'hidden' : build.status} />
            {setNumber !== null && <SetNumberBadge setNumber={setNumber} />}
          </Badges>
        </Column>
        <Row $gap="xs">
          {pieceCount !== null && (
            <Stat
              value={formatNumber(pieceCount)}
              label={t('details.pieces', { count: pieceCount })}
            />
          )}
          <Stat value={formatDate(build.createdAt)} label={t('details.added')} />
        </Row>
      </ScrollLayout>
    </Screen>
  );
}

const Badges = styled(Row)`
  flex-wrap: wrap;
`;

const Thumbnail = styled(BuildThumbnail)`
  aspect-ratio: 1.3;
  border-radius: ${radii.card}px;
`;
