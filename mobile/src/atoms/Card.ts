import { css, styled } from 'styled-components/native';

import { Column } from '~/atoms/Flex';
import { radii, spacing } from '~/styles/theme';

export const cardSurface = css`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

export const Card = styled(Column)`
  ${cardSurface}
  padding: ${spacing.lg}px;
`;
