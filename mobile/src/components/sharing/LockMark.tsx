import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from '~/atoms/Icon';
import { radii } from '~/styles/theme';

type LockMarkProps = {
  /** Distance from the parent's top right corner. */
  offset: number;
};

/** Marks a control that needs a paid plan. The control's own label must say so too. */
export function LockMark({ offset }: LockMarkProps): ReactElement {
  return (
    <Circle style={{ top: offset, right: offset }}>
      <Icon name="lock" size={12} color="gold" />
    </Circle>
  );
}

const Circle = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
  width: 20px;
  height: 20px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.border};
  pointer-events: none;
`;
