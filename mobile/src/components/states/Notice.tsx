import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { cardSurface } from '~/atoms/Card';
import { Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { radii, spacing } from '~/styles/theme';

export type NoticeProps = {
  icon: IconName;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  /** Emphasised text before `message`, on the same line. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** An inline banner. It has no margins. */
export function Notice({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  style,
}: NoticeProps): ReactElement {
  return (
    <Container style={style}>
      <Icon name={icon} size={20} color={tone} />
      <Message role="alert" variant="caption" color="textMuted">
        {title !== undefined && (
          <AppText variant="caption" weight="semibold">{`${title} `}</AppText>
        )}
        {message}
      </Message>
      {action && <ActionButton variant="text" isCompact {...action} />}
    </Container>
  );
}

const Container = styled(Row)`
  ${cardSurface}
  padding: 0 14px;
  border-radius: ${radii.input}px;
`;

const Message = styled(AppText)`
  flex: 1;
  margin: 13px 0 13px 10px;
`;

const ActionButton = styled(Button)`
  margin-right: -${spacing.md}px;
`;
