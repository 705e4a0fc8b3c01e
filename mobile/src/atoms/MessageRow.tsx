import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { Row } from '~/atoms/Flex';
import { spacing } from '~/styles/theme';

/** In points at 100 % text size. */
const MIN_MESSAGE_WIDTH = 124;

type MessageRowProps = PropsWithChildren<{ action?: { label: string; onPress: () => void } }>;

/** Fills a row with a message and its action, which wraps under a message that is too narrow. */
export function MessageRow({ action, children }: MessageRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Container>
      <Message style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}>{children}</Message>
      {action && <ActionButton variant="text" isCompact {...action} />}
    </Container>
  );
}

const Container = styled(Row)`
  flex: 1;
  flex-wrap: wrap;
  gap: ${spacing.xs}px ${spacing.md}px;
  padding: 13px 0;
`;

const Message = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

// The negative margins absorb the empty space of the touch target.
const ActionButton = styled(Button)`
  margin: -${spacing.md}px -${spacing.sm}px;
  padding: 0 ${spacing.sm}px;
`;
