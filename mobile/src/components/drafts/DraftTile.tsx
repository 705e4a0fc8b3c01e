import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';
import { ProgressBar } from '~/atoms/ProgressBar';
import { BuildTile } from '~/components/builds/BuildTile';
import { useDraftPhotoUri } from '~/hooks/drafts/useDraftPhotoUri';
import type { DraftSummary } from '~/hooks/drafts/useDraftSummaries';

const BADGE_ICONS = {
  draft: { icon: 'pencil', iconColor: 'textMuted' },
  uploading: { icon: 'cloud-upload', iconColor: 'accent' },
  waiting: { icon: 'pause-circle', iconColor: 'warning' },
  problem: { icon: 'alert-circle', iconColor: 'warning' },
} as const;

type DraftTileProps = Partial<ComponentProps<typeof BuildTile>> & { draft: DraftSummary };

export function DraftTile({ draft, ...tileProps }: DraftTileProps): ReactElement {
  const { t } = useTranslation('capture');
  const { title, status, statusText, progress, isQueued } = draft;
  const photoUrl = useDraftPhotoUri(draft.coverPhoto);
  const badgeLabel = t(`drafts.badge.${status}`);

  return (
    <BuildTile
      aria-label={`${title}, ${badgeLabel}, ${statusText}`}
      title={title}
      subtitle={statusText}
      themeSlug={draft.theme ?? 'other'}
      thumbnailUrl={null}
      photoUrl={photoUrl}
      badge={<Badge label={badgeLabel} {...BADGE_ICONS[status]} />}
      footer={
        isQueued && <ProgressBar progress={progress} label={t('drafts.progressLabel', { title })} />
      }
      {...tileProps}
    />
  );
}
