import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { BuildPhotos } from '~/components/buildDetail/BuildPhotos';
import { ExplanationCard } from '~/components/buildDetail/ExplanationCard';
import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { BuildDetailLayout } from '~/views/build/BuildDetailLayout';

/** An unfinished upload whose draft is not on this phone. */
export function BuildUploadingView({ build, detail }: BuildViewProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const heroHeight = usePreviewHeight();

  return (
    <BuildDetailLayout
      build={build}
      detail={detail}
      heroHeight={heroHeight}
      hero={<BuildThumbnail themeSlug={build.theme} url={null} style={{ height: heroHeight }} />}
      footer={
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common:actions.delete')}
          onPress={() => detail.openSheet('delete')}
        />
      }>
      <AppText role="heading" variant="heading">
        {build.title}
      </AppText>
      <ExplanationCard
        icon="cloud-upload-outline"
        tone="accent"
        title={t('upload.title')}
        message={t('upload.message')}
      />
      <BuildPhotos build={build} />
    </BuildDetailLayout>
  );
}
