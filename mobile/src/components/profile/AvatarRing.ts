import { styled } from 'styled-components/native';

import { radii } from '~/styles/theme';

/** Separates an avatar from the banner that it overlaps. */
export const AvatarRing = styled.View`
  padding: 4px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
