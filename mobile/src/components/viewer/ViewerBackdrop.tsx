import type { PropsWithChildren, ReactElement } from 'react';
import { styled, ThemeProvider } from 'styled-components/native';

import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { useViewerBackground } from '~/hooks/viewer/useViewerBackground';
import { getSetThemeStyle, type SetThemeSlug } from '~/styles/setThemes';

type ViewerBackdropProps = PropsWithChildren<{ themeSlug?: SetThemeSlug }>;

/** Fills the screen with the chosen background and gives `children` a theme that contrasts with it. */
export function ViewerBackdrop({
  themeSlug = 'other',
  children,
}: ViewerBackdropProps): ReactElement {
  const { color, theme } = useViewerBackground();

  return (
    <ThemeProvider theme={theme}>
      <ThemedStatusBar />
      <Container style={{ backgroundColor: color ?? theme.colors.surface }}>
        {color === null && (
          <Backdrop color={getSetThemeStyle(themeSlug).color} hasFloorShadow={false} />
        )}
        {children}
      </Container>
    </ThemeProvider>
  );
}

const Container = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Backdrop = styled(BuildBackdrop)`
  position: absolute;
  inset: 0;
`;
