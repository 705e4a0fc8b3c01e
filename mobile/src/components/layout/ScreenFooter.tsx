import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { FooterFade } from '~/components/layout/FooterFade';
import { useBottomInset } from '~/components/layout/useBottomInset';
import { spacing } from '~/styles/theme';

/** Holds a screen's main action above the home indicator or the tab bar. */
export function ScreenFooter({ style, children, ...viewProps }: ViewProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <Container {...viewProps} style={[{ paddingBottom: bottomInset + spacing.md }, style]}>
      <FooterFade color="background" />
      {children}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.screen}px 0;
  background-color: ${({ theme }) => theme.colors.background};
`;
