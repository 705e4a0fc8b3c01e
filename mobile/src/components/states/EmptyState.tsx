import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button, type ButtonProps } from '~/atoms/Button';
import { Icon, type IconName } from '~/atoms/Icon';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { OrbitIllustration } from '~/components/states/OrbitIllustration';
import { darkTheme, radii, spacing } from '~/styles/theme';

const MAX_ARTWORK_HEIGHT = 200;
const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingBottom: spacing.xl,
};

export type EmptyStateProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Replaces the orbit illustration. */
  icon?: IconName;
  tone?: 'accent' | 'warning' | 'danger' | 'textMuted';
  /** Outlined unless it sets `variant`. */
  action?: ButtonProps;
}>;

/** Fills a screen or a list's empty slot from edge to edge. `children` render under the action. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  // The light scheme's tones are darkened for text contrast and would give a grey glow.
  const glowColor = darkTheme.colors[tone];
  const { height: windowHeight } = useWindowDimensions();
  const artworkHeight = Math.min(MAX_ARTWORK_HEIGHT, windowHeight / 4);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}>
      <Artwork
        color={glowColor}
        baseColor="background"
        hasFloorShadow={false}
        style={{ height: artworkHeight }}>
        {icon ? (
          <IconRing>
            <Icon name={icon} size={40} color={tone} />
          </IconRing>
        ) : (
          <OrbitIllustration width={artworkHeight} color={tone} />
        )}
      </Artwork>
      <Body>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
        {action && <ActionButton variant="outlined" {...action} />}
        {children}
      </Body>
    </ScrollView>
  );
}

const Artwork = styled(BuildBackdrop)`
  align-items: center;
  justify-content: center;
`;

const IconRing = styled.View`
  padding: ${spacing.xl}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Body = styled.View`
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.xxl}px;
`;

const ActionButton = styled(Button)`
  min-width: 190px;
  margin-top: ${spacing.md}px;
`;
