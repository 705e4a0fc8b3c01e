import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/atoms/Flex';
import { Stat } from '~/atoms/Stat';
import type { Build, BuildDimensions } from '~/store/api';
import { formatNumber } from '~/utils/formatNumber';

type BuildStatsProps = { build: Build; onPressSize?: () => void };

/** An estimate is rounded to whole centimetres, so that it claims no precision that it lacks. */
function formatSize({ widthCm, depthCm, heightCm, isEstimated }: BuildDimensions): string {
  return [widthCm, depthCm, heightCm]
    .map((sideCm) => formatNumber(isEstimated ? Math.max(1, Math.round(sideCm)) : sideCm))
    .join(' × ');
}

export function BuildStats({ build, onPressSize }: BuildStatsProps): ReactElement {
  const { t } = useTranslation('build', { keyPrefix: 'details' });
  const { pieceCount, dimensions, meshQuality } = build;

  return (
    <Row $gap="sm">
      {pieceCount !== null && (
        <Stat value={formatNumber(pieceCount)} label={t('pieces', { count: pieceCount })} />
      )}
      {dimensions && (
        <Stat
          value={formatSize(dimensions)}
          label={t(dimensions.isEstimated ? 'estimatedSize' : 'size')}
          onPress={onPressSize}
        />
      )}
      {meshQuality && <Stat value={t(`qualities.${meshQuality}`)} label={t('meshQuality')} />}
    </Row>
  );
}
