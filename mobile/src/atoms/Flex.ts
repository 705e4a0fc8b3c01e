import { styled } from 'styled-components/native';

import { spacing } from '~/styles/theme';

type FlexProps = { $gap?: keyof typeof spacing };

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A column that takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;
