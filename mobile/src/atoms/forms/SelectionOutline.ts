import { styled } from 'styled-components/native';

/** A border drawn over its parent, so that the wider selected border does not shift the layout. */
export const SelectionOutline = styled.View<{ $isSelected: boolean; $radius: number }>`
  position: absolute;
  inset: 0;
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  border-radius: ${({ $radius }) => $radius}px;
  pointer-events: none;
`;
