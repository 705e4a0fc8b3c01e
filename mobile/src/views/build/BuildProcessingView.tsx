import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { PhotoHero } from '~/components/buildDetail/PhotoHero';
import { ProgressCard } from '~/components/buildDetail/ProgressCard';
import { ScanLine } from '~/components/buildDetail/ScanLine';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { BuildDetailLayout } from '~/views/build/BuildDetailLayout';

export function BuildProcessingView({ build, detail }: BuildViewProps): ReactElement {
  const { t } = useTranslation('build');
  const heroHeight = usePreviewHeight();

  return (
    <BuildDetailLayout
      build={build}
      detail={detail}
      isHeroDark
      heroHeight={heroHeight}
      hero={
        <PhotoHero photo={build.photos[0]} height={heroHeight}>
          <ScanLine height={heroHeight} />
        </PhotoHero>
      }>
      <AppText role="heading" variant="heading">
        {build.title}
      </AppText>
      {build.progress && (
        <ProgressCard progress={build.progress} photoCount={build.photos.length} />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {t('processing.note')}
      </AppText>
    </BuildDetailLayout>
  );
}
