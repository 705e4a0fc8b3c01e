import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { sizes, spacing } from '~/styles/theme';

type SectionHeaderProps = { title: string; action?: ReactNode };

/** Titles a section of an edge-to-edge list. It applies the screen margin itself. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Container>
      <Fill>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </Fill>
      {action}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${sizes.target}px;
  padding: 0 ${spacing.screen}px;
`;
