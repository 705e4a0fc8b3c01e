import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';
import { BuildTile } from '~/components/builds/BuildTile';
import { SetThemeMark } from '~/components/setThemes/SetThemeMark';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { BuildSummary } from '~/store/api';

const STATUS_ICONS = {
  hidden: { icon: 'eye-off', iconColor: 'danger' },
  pinned: { icon: 'pin', iconColor: 'accent' },
} as const;

type PublishedBuildTileProps = {
  build: BuildSummary;
  /** Shows the piece count instead of the handle, in a list of one builder's builds. */
  isOwnerImplied?: boolean;
  isPinned?: boolean;
  /** Called before the build opens. */
  onOpen?: () => void;
};

export function PublishedBuildTile({
  build,
  isOwnerImplied = false,
  isPinned = false,
  onOpen,
}: PublishedBuildTileProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { openBuild } = useCommunityNavigation();
  const { title, theme, pieceCount, owner } = build;
  const themeName = useSetThemes().getSetTheme(theme).name;
  const detail = pieceCount === null ? themeName : t('common:counts.pieces', { count: pieceCount });
  const subtitle = isOwnerImplied ? detail : `@${owner.handle}`;
  const status = build.hidden ? 'hidden' : isPinned && 'pinned';
  const badgeProps = status && { label: t(`badges.${status}`), ...STATUS_ICONS[status] };

  return (
    <BuildTile
      aria-label={[title, badgeProps && badgeProps.label, subtitle].filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      themeSlug={theme}
      thumbnailUrl={build.smallThumbnailUrl}
      badge={badgeProps && <Badge {...badgeProps} />}
      marks={<SetThemeMark slug={theme} />}
      onPress={() => {
        onOpen?.();
        openBuild(build.id);
      }}
    />
  );
}
