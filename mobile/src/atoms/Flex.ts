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

/** For content that neither fits nor scrolls, such as a screen's skeleton. */
export const ClippedFill = styled(Fill)`
  overflow: hidden;
`;

/**
 * Covers its parent, padding included, and ignores touches. Percentage-sized artwork belongs in it:
 * unlike CSS, Yoga resolves the percentages of an absolute view against its parent's content box.
 */
export const DecorationLayer = styled.View`
  position: absolute;
  inset: 0;
  pointer-events: none;
`;
