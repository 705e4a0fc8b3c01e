import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import type { SetThemeSlug } from '~/styles/setThemes';
import { radii } from '~/styles/theme';

export const MOSAIC_ASPECT_RATIO = 16 / 9;
const CELL_GAP = 2;
const MAX_COVER_COUNT = 3;

export type CollectionCover = { theme: SetThemeSlug; smallThumbnailUrl: string | null };

const EMPTY_COVER: CollectionCover = { theme: 'other', smallThumbnailUrl: null };

type CollectionMosaicProps = {
  covers: readonly CollectionCover[];
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
};

/** One large cover with up to two small ones beside it. */
export function CollectionMosaic({
  covers,
  aspectRatio = MOSAIC_ASPECT_RATIO,
  style,
}: CollectionMosaicProps): ReactElement {
  const [mainCover = EMPTY_COVER, ...sideCovers] = covers.slice(0, MAX_COVER_COUNT);

  return (
    <Container style={[{ aspectRatio }, style]}>
      <MainCell themeSlug={mainCover.theme} url={mainCover.smallThumbnailUrl} />
      {sideCovers.length > 0 && (
        <SideColumn>
          {sideCovers.map((cover, index) => (
            <SideCell key={index} themeSlug={cover.theme} url={cover.smallThumbnailUrl} />
          ))}
        </SideColumn>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: ${CELL_GAP}px;
  border-radius: ${radii.card}px;
  overflow: hidden;
`;

const MainCell = styled(BuildThumbnail)`
  flex: 2;
`;

const SideColumn = styled.View`
  flex: 1;
  gap: ${CELL_GAP}px;
`;

const SideCell = styled(BuildThumbnail)`
  flex: 1;
`;
