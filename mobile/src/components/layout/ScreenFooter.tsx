import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { useBottomInset } from '~/components/layout/useBottomInset';
import { spacing } from '~/styles/theme';

/** Holds a screen's main action above the home indicator or the tab bar. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const bottomInset = useBottomInset();

  return <Container {...viewProps} style={[{ paddingBottom: bottomInset + spacing.md }, style]} />;
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.screen}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
