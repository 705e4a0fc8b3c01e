import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { styled } from 'styled-components/native';

import { cardSurface } from '~/atoms/Card';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Container>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled.View`
  ${cardSurface}
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
