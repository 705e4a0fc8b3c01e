import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { BuildHeading } from '~/components/buildDetail/BuildHeading';
import { BuildPhotos } from '~/components/buildDetail/BuildPhotos';
import { BuildStats } from '~/components/buildDetail/BuildStats';
import { VisibilityNotice } from '~/components/buildDetail/VisibilityNotice';
import { BuildActions } from '~/components/sharing/BuildActions';
import { ModelPreview } from '~/components/viewer/ModelPreview';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { useIsOnline } from '~/hooks/useIsOnline';
import { BuildAboutSection } from '~/views/build/BuildAboutSection';
import { BuildDetailLayout } from '~/views/build/BuildDetailLayout';
import { BuildOwnerSection } from '~/views/build/BuildOwnerSection';

export function BuildReadyView({ build, detail }: BuildViewProps): ReactElement {
  const { t } = useTranslation('build');
  const heroHeight = usePreviewHeight();
  const { linkToken, openSheet } = detail;
  // Publishing a hidden build would show it to nobody.
  const hasPublishButton = build.isOwn && (build.isPublished || !build.hidden);

  return (
    <BuildDetailLayout
      build={build}
      detail={detail}
      heroHeight={heroHeight}
      hero={<ModelPreview build={build} linkToken={linkToken} />}
      footer={hasPublishButton && <PublishFooter build={build} detail={detail} />}>
      <BuildHeading build={build} />
      <VisibilityNotice build={build} linkToken={linkToken} />
      <BuildActions build={build} linkToken={linkToken} />
      <BuildStats build={build} onPressSize={build.isOwn ? () => openSheet('size') : undefined} />
      <BuildPhotos build={build} linkToken={linkToken} />
      <BuildAboutSection build={build} detail={detail} />
      {!build.isOwn && <BuildOwnerSection build={build} />}
      {!build.isOwn && !build.hidden && (
        <Button
          isCompact
          variant="neutral"
          icon="flag-outline"
          label={t('report.action')}
          onPress={() => openSheet('report')}
        />
      )}
    </BuildDetailLayout>
  );
}

function PublishFooter({ build: { isPublished }, detail }: BuildViewProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const isOnline = useIsOnline();
  const sheetName = isPublished ? 'unpublish' : 'publish';

  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('common:offline.note')}
        </AppText>
      )}
      <Button
        variant={isPublished ? 'neutral' : 'filled'}
        icon={isPublished ? 'earth-off' : 'earth'}
        label={t(`${sheetName}.action`)}
        isDisabled={!isOnline}
        onPress={() => detail.openSheet(sheetName)}
      />
    </>
  );
}
