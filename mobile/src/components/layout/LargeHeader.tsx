import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { sizes, spacing } from '~/styles/theme';

type LargeHeaderProps = { title: string; actions?: ReactNode };

/** Header of a tab's root screen. `actions` wrap under the title when both do not fit. */
export function LargeHeader({ title, actions }: LargeHeaderProps): ReactElement {
  return (
    <Container $gap="xs">
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      <Row $gap="sm">{actions}</Row>
    </Container>
  );
}

const Container = styled(Row)`
  flex-wrap: wrap;
  align-content: center;
  justify-content: space-between;
  min-height: ${sizes.header}px;
  padding: ${spacing.sm}px ${spacing.screen}px;
`;
