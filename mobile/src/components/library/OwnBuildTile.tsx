import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '~/atoms/ProgressBar';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { BuildTile } from '~/components/builds/BuildTile';
import { useEstimatedProgress } from '~/hooks/build/useEstimatedProgress';
import { i18n } from '~/i18n';
import type { BuildProgress } from '~/store/api';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { formatFailureCause } from '~/utils/build/formatFailureCause';
import { formatDate, formatDuration } from '~/utils/formatTime';

type OwnBuildTileProps = Partial<ComponentProps<typeof BuildTile>> & { build: LibraryBuild };

export function OwnBuildTile(props: OwnBuildTileProps): ReactElement {
  const { id, progress } = props.build;

  // The key resets the estimate when the list reuses the cell for another build.
  return progress ? (
    <ProgressTile key={id} progress={progress} {...props} />
  ) : (
    <StatusTile {...props} />
  );
}

function ProgressTile({
  progress,
  ...tileProps
}: OwnBuildTileProps & { progress: BuildProgress }): ReactElement {
  const { t } = useTranslation(['library', 'build']);
  const { percent, etaSeconds } = useEstimatedProgress(progress);

  return (
    <StatusTile
      subtitle={t('tile.timeLeft', { duration: formatDuration(etaSeconds) })}
      footer={<ProgressBar progress={percent / 100} label={t('build:processing.title')} />}
      {...tileProps}
    />
  );
}

function formatSubtitle({ status, failure, pieceCount, createdAt }: LibraryBuild): string {
  if (failure) {
    return formatFailureCause(failure);
  }
  if (status === 'uploading') {
    return i18n.t('tile.incompleteUpload', { ns: 'library' });
  }
  return pieceCount === null
    ? formatDate(createdAt)
    : i18n.t('counts.pieces', { count: pieceCount });
}

function StatusTile({
  build,
  subtitle = formatSubtitle(build),
  ...tileProps
}: OwnBuildTileProps): ReactElement {
  const { t } = useTranslation('build');
  const status = build.hidden ? 'hidden' : build.status;
  const isPublic = build.isPublished && !build.hidden;
  // A narrow tile has no space for "Processing" beside the selection mark.
  const isBadgeIconOnly = build.progress !== null && tileProps.isSelected !== undefined;
  const labelParts = [
    build.title,
    t(`status.${status}`),
    subtitle,
    isPublic && t('status.published'),
  ];

  return (
    <BuildTile
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={build.title}
      subtitle={subtitle}
      themeSlug={build.theme}
      thumbnailUrl={build.smallThumbnailUrl}
      photoUrl={build.coverPhotoUrl}
      badge={<StatusBadge status={status} isIconOnly={isBadgeIconOnly} />}
      marks={isPublic && <StatusBadge status="published" isIconOnly />}
      {...tileProps}
    />
  );
}
