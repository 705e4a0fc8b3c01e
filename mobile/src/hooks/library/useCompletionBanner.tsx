import { useEffect, useRef } from 'react';

import { BuildThumbnail } from '~/components/builds/BuildThumbnail';
import { LONG_TOAST_DURATION_MS, type ToastOptions } from '~/contexts/ToastContext';
import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import { type RootNavigation, useRootNavigation } from '~/hooks/app/useRootNavigation';
import { useHaptics } from '~/hooks/useHaptics';
import { useToast } from '~/hooks/useToast';
import { i18n } from '~/i18n';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import type { LibraryBuild } from '~/store/library/libraryBuild';
import { completionsAnnounced, selectUnannouncedBuilds } from '~/store/library/librarySlice';
import { sizes, spacing } from '~/styles/theme';
import { formatCompletionMessage } from '~/utils/library/formatCompletionMessage';

const THUMBNAIL_STYLE = {
  width: sizes.target,
  height: sizes.target,
  marginVertical: spacing.xs,
  marginLeft: -spacing.sm,
  borderRadius: spacing.md,
};

function isBuildOpen(navigation: RootNavigation, buildId: string): boolean {
  const params = navigation.getCurrentParams();
  return params !== undefined && 'buildId' in params && params.buildId === buildId;
}

function createBanner(builds: LibraryBuild[], navigation: RootNavigation): ToastOptions {
  const message = formatCompletionMessage(builds);
  const tone = builds.some(({ status }) => status === 'failed') ? 'error' : 'success';
  const label = i18n.t('completion.view', { ns: 'build' });
  const [build] = builds;
  if (!build || builds.length > 1) {
    const onPress = (): void => navigation.openTab('MyBuilds');
    return { message, tone, action: { label, onPress } };
  }
  const onPress = (): void => navigation.pushScreen('BuildDetail', { buildId: build.id });
  return {
    message,
    tone,
    leading: build.smallThumbnailUrl && (
      <BuildThumbnail
        themeSlug={build.theme}
        url={build.smallThumbnailUrl}
        style={THUMBNAIL_STYLE}
      />
    ),
    action: isBuildOpen(navigation, build.id) ? undefined : { label, onPress },
  };
}

/** Announces each finished job once. Jobs that end while a banner is showing share the next one. */
export function useCompletionBanner(): void {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const playHaptic = useHaptics();
  const isAppActive = useIsAppActive();
  const builds = useAppSelector(selectUnannouncedBuilds);
  const nextBannerTimeRef = useRef(0);

  useEffect(() => {
    if (builds.length === 0 || !isAppActive) {
      return undefined;
    }
    function showBanner(): void {
      const banner = createBanner(builds, navigation);
      showToast(banner);
      playHaptic(banner.tone === 'error' ? 'error' : 'success');
      nextBannerTimeRef.current = Date.now() + LONG_TOAST_DURATION_MS;
      dispatch(completionsAnnounced(builds.map(({ id }) => id)));
    }
    const timeout = setTimeout(showBanner, Math.max(0, nextBannerTimeRef.current - Date.now()));
    return () => clearTimeout(timeout);
  }, [builds, dispatch, isAppActive, navigation, playHaptic, showToast]);
}
