import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import type { ColorName } from '~/styles/theme';

type ExplanationCardProps = PropsWithChildren<{
  icon: IconName;
  tone: ColorName;
  title: string;
  message: string;
}>;

/** Says why a build is in its state, and what to do about it. */
export function ExplanationCard({
  icon,
  tone,
  title,
  message,
  children,
}: ExplanationCardProps): ReactElement {
  return (
    <Card $gap="sm">
      <Row $gap="sm">
        <Icon name={icon} color={tone} />
        <Fill>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
        </Fill>
      </Row>
      <AppText variant="label" weight="regular" color="textMuted">
        {message}
      </AppText>
      {children}
    </Card>
  );
}
