import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { sizes, spacing } from '~/styles/theme';

type LargeHeaderProps = { title: string; actions?: ReactNode };

/** Header of a tab's root screen. The title shrinks to fit beside `actions`. */
export function LargeHeader({ title, actions }: LargeHeaderProps): ReactElement {
  return (
    <Container $gap="xs">
      <Title
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}>
        {title}
      </Title>
      <Row $gap="sm">{actions}</Row>
    </Container>
  );
}

const Title = styled(AppText)`
  flex-shrink: 1;
`;

const Container = styled(Row)`
  justify-content: space-between;
  min-height: ${sizes.header}px;
  padding: ${spacing.sm}px ${spacing.screen}px;
`;
