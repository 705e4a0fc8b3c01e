import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { SetThemeSlug } from '~/styles/setThemes';

type NoBuildsStateProps = { themeSlug: SetThemeSlug | null };

/** Nobody has published a build, in the theme or at all. */
export function NoBuildsState({ themeSlug }: NoBuildsStateProps): ReactElement {
  const { t } = useTranslation('discover');
  const { getSetTheme } = useSetThemes();
  const { openTab } = useCommunityNavigation();

  return (
    <EmptyState
      title={t('empty.title')}
      message={
        themeSlug ? t('empty.setTheme', { name: getSetTheme(themeSlug).name }) : t('empty.everyone')
      }
      action={{ label: t('empty.capture'), icon: 'cube-scan', onPress: () => openTab('Capture') }}
    />
  );
}
