import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';
import { StatusBadge } from '~/components/buildDetail/StatusBadge';
import { BuildTile } from '~/components/builds/BuildTile';
import { SetThemeMark } from '~/components/setThemes/SetThemeMark';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { BuildSummary } from '~/store/api';

type PublishedBuildTileProps = {
  build: BuildSummary;
  /** Shows the piece count instead of the handle, in a list of one builder's builds. */
  isOwnerImplied?: boolean;
  /** Omits the set theme's icon, in a list of one theme's builds. */
  isThemeImplied?: boolean;
  isPinned?: boolean;
  /** Called before the build opens. */
  onOpen?: () => void;
};

export function PublishedBuildTile({
  build,
  isOwnerImplied = false,
  isThemeImplied = false,
  isPinned = false,
  onOpen,
}: PublishedBuildTileProps): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'build']);
  const { openBuild } = useCommunityNavigation();
  const { title, theme, pieceCount, owner } = build;
  const themeName = useSetThemes().getSetTheme(theme).name;
  const detail = pieceCount === null ? themeName : t('common:counts.pieces', { count: pieceCount });
  const subtitle = isOwnerImplied ? detail : `@${owner.handle}`;
  const status = build.hidden ? t('build:status.hidden') : isPinned && t('pins.badge');
  const pinBadge = isPinned && <Badge icon="pin" iconColor="accent" label={t('pins.badge')} />;

  return (
    <BuildTile
      aria-label={[title, status, subtitle].filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      maxSubtitleLineCount={1}
      themeSlug={theme}
      thumbnailUrl={build.smallThumbnailUrl}
      badge={build.hidden ? <StatusBadge status="hidden" /> : pinBadge}
      marks={!isThemeImplied && <SetThemeMark slug={theme} />}
      onPress={() => {
        onOpen?.();
        openBuild(build.id);
      }}
    />
  );
}
