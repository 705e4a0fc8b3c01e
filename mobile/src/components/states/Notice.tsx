import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { MessageRow } from '~/atoms/MessageRow';
import { radii, spacing } from '~/styles/theme';

/** The margins of a notice between a screen's header and its content. */
export const HEADER_NOTICE_STYLE = { marginHorizontal: spacing.screen, marginBottom: spacing.sm };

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
      <MessageRow action={action}>
        <AppText role="alert" variant="caption" color="textMuted">
          {title !== undefined && (
            <AppText variant="caption" weight="semibold">{`${title} `}</AppText>
          )}
          {message}
        </AppText>
      </MessageRow>
    </Container>
  );
}

const Container = styled(Row)`
  ${cardSurface}
  gap: 10px;
  padding: 0 14px;
  border-radius: ${radii.input}px;
`;
