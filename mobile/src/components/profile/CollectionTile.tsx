import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { PressableScale } from '~/atoms/PressableScale';
import { TILE_ASPECT_RATIO } from '~/components/builds/BuildTile';
import { CollectionMosaic } from '~/components/builds/CollectionMosaic';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { Collection } from '~/store/api';
import { spacing } from '~/styles/theme';

type CollectionTileProps = { collection: Collection };

export function CollectionTile({ collection }: CollectionTileProps): ReactElement {
  const { t } = useTranslation();
  const { openCollection } = useCommunityNavigation();
  const { id, name, covers, buildCount } = collection;
  const countText = t('counts.builds', { count: buildCount });

  return (
    <PressableScale aria-label={`${name}, ${countText}`} onPress={() => openCollection(id)}>
      <Mosaic covers={covers} aspectRatio={TILE_ASPECT_RATIO} />
      <AppText variant="label" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {countText}
      </AppText>
    </PressableScale>
  );
}

const Mosaic = styled(CollectionMosaic)`
  margin-bottom: ${spacing.sm}px;
`;
