import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button, type ButtonProps } from '~/atoms/Button';
import { StateArtwork, type StateArtworkProps } from '~/components/states/StateArtwork';
import { spacing } from '~/styles/theme';

const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingBottom: spacing.xl,
};

export type EmptyStateProps = PropsWithChildren<StateArtworkProps> & {
  title: string;
  message?: string;
  /** Outlined unless it sets `variant`. */
  action?: ButtonProps;
};

/** Fills a screen or a list's empty slot from edge to edge. `children` render under the action. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}>
      <StateArtwork icon={icon} tone={tone} />
      <Body>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <Message color="textMuted" align="center">
            {message}
          </Message>
        )}
        {action && <ActionButton variant="outlined" {...action} />}
        {children}
      </Body>
    </ScrollView>
  );
}

const Body = styled.View`
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.screen}px;
`;

const Message = styled(AppText)`
  max-width: 280px;
`;

const ActionButton = styled(Button)`
  min-width: 190px;
  margin-top: ${spacing.md}px;
`;
