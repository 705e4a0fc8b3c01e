import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BuildGrid, BuildGridSkeleton } from '~/components/builds/BuildGrid';
import { NoBuildsState } from '~/components/discover/NoBuildsState';
import { PublishedBuildTile } from '~/components/discover/PublishedBuildTile';
import { SectionHeader } from '~/components/discover/SectionHeader';
import { SET_THEME_HERO_HEIGHT, SetThemeHero } from '~/components/discover/SetThemeHero';
import { TopBuilders } from '~/components/discover/TopBuilders';
import { HeroHeader } from '~/components/layout/HeroHeader';
import { Screen } from '~/components/layout/Screen';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useSetThemePage } from '~/hooks/discover/useSetThemePage';
import { useHeroScroll } from '~/hooks/useHeroScroll';
import type { RootScreenProps } from '~/navigation/routes';
import { getHeaderListProps } from '~/utils/discover/getHeaderListProps';

export function SetThemeScreen({ navigation, route }: RootScreenProps<'SetTheme'>): ReactElement {
  const { t } = useTranslation('discover');
  const insets = useSafeAreaInsets();
  const { setTheme, summary, detail, list } = useSetThemePage(route.params.slug);
  // The name is in the hero's lower half, and must not slide under the back button.
  const { isCollapsed, onScroll } = useHeroScroll(SET_THEME_HERO_HEIGHT / 2);
  const hasBuilds = list.isLoading || list.items.length > 0;
  const hasTopBuilders = hasBuilds && (detail.isLoading || detail.data !== undefined);

  return (
    <Screen edges={[]}>
      <HeroHeader title={setTheme.name} isCollapsed={isCollapsed} onBack={navigation.goBack} />
      <BuildGrid
        {...getHeaderListProps(list, detail)}
        keyExtractor={({ id }) => id}
        renderTile={(build) => <PublishedBuildTile isThemeImplied build={build} />}
        onScroll={onScroll}
        progressViewOffset={insets.top}
        ListHeaderComponent={
          <>
            <SetThemeHero setTheme={setTheme} summary={summary} />
            <QueryBanner queries={[detail, list]} />
            {hasTopBuilders && <TopBuilders builders={detail.data?.topBuilders} />}
            {hasBuilds && <SectionHeader title={t('setTheme.newest')} />}
          </>
        }
        ListEmptyComponent={
          <ListPlaceholder list={list} skeleton={<BuildGridSkeleton />}>
            <NoBuildsState themeSlug={setTheme.slug} />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
