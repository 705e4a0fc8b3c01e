import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { RemoteImage } from '~/atoms/RemoteImage';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { Build } from '~/store/api';
import { radii } from '~/styles/theme';

type PublishPreviewProps = { build: Build; showPhotos: boolean };

/** The images that publishing makes public. Photos that stay private are covered. */
export function PublishPreview({ build, showPhotos }: PublishPreviewProps): ReactElement {
  const { t } = useTranslation('build');

  return (
    <Row
      accessible
      role="img"
      aria-label={t(showPhotos ? 'publish.previewLabel' : 'publish.previewLabelWithoutPhotos')}
      $gap="sm">
      <Cell>
        <BuildThumbnail
          themeSlug={build.theme}
          url={build.smallThumbnailUrl}
          style={StyleSheet.absoluteFill}
        />
      </Cell>
      {build.photos.map(({ angle, smallUrl }) => (
        <Cell key={angle}>
          <RemoteImage url={smallUrl} style={StyleSheet.absoluteFill} />
          {!showPhotos && (
            <Cover>
              <Icon name="eye-off-outline" color="textMuted" />
            </Cover>
          )}
        </Cell>
      ))}
    </Row>
  );
}

const Cell = styled.View`
  flex: 1;
  max-width: 120px;
  aspect-ratio: 1;
  border-radius: ${radii.input}px;
  overflow: hidden;
`;

const Cover = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
  opacity: 0.88;
`;
