import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, ThemeProvider } from 'styled-components/native';

import { Column } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { HeroHeader } from '~/components/layout/HeroHeader';
import { Screen } from '~/components/layout/Screen';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { QueryBanner } from '~/components/states/QueryBanner';
import type { BuildViewProps } from '~/hooks/build/useBuildDetail';
import { useHeroScroll } from '~/hooks/useHeroScroll';
import { darkTheme, sizes, spacing } from '~/styles/theme';

const CONTENT_STYLE = { paddingHorizontal: 0, paddingTop: 0 };

type BuildDetailLayoutProps = PropsWithChildren<BuildViewProps> & {
  hero: ReactNode;
  heroHeight: number;
  /** The hero is dark in the light scheme too, so the status bar over it must be light. */
  isHeroDark?: boolean;
  footer?: ReactNode;
};

/** A hero under a floating header, which turns opaque and shows the title once the hero has left. */
export function BuildDetailLayout({
  build,
  detail,
  hero,
  heroHeight,
  isHeroDark = false,
  footer,
  children,
}: BuildDetailLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The header collapses early enough to cover the buttons at the bottom of the hero.
  const { isCollapsed, onScroll } = useHeroScroll(heroHeight - insets.top - sizes.header);

  return (
    <Screen edges={[]}>
      {isHeroDark && !isCollapsed && (
        <ThemeProvider theme={darkTheme}>
          <ThemedStatusBar />
        </ThemeProvider>
      )}
      <HeroHeader
        title={build.title}
        isCollapsed={isCollapsed}
        onBack={navigation.goBack}
        actions={
          <IconButton
            variant="overlay"
            icon="dots-horizontal"
            label={t('actions.more')}
            onPress={() => detail.openSheet('menu')}
          />
        }
      />
      <ScrollLayout
        contentContainerStyle={CONTENT_STYLE}
        footer={footer}
        isRefreshing={detail.isRefreshing}
        onRefresh={detail.refresh}
        scrollEventThrottle={16}
        onScroll={onScroll}>
        {hero}
        <Column $gap="sm">
          <QueryBanner queries={[detail]} />
          <Body $gap="lg">{children}</Body>
        </Column>
      </ScrollLayout>
    </Screen>
  );
}

const Body = styled(Column)`
  padding: 0 ${spacing.screen}px;
`;
