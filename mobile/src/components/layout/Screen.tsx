import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

type ScreenProps = PropsWithChildren<{
  /**
   * Vertical edges padded by their safe-area inset. Defaults to `top`: the tab bar, ScrollLayout,
   * FormLayout and PagedList apply the bottom inset themselves.
   */
  edges?: readonly ('top' | 'bottom')[];
}>;

export function Screen({ edges = ['top'], children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return <Container style={padding}>{children}</Container>;
}

const Container = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
