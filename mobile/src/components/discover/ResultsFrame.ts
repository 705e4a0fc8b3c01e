import { styled } from 'styled-components/native';

import { spacing } from '~/styles/theme';

/** Dims the previous query's results while those of the current query load. */
export const ResultsFrame = styled.View<{ $isOutdated: boolean }>`
  flex: 1;
  padding-top: ${spacing.sm}px;
  opacity: ${({ $isOutdated }) => ($isOutdated ? 0.5 : 1)};
`;
