import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { useSheetStack } from '~/components/overlays/SheetProvider';
import { spacing } from '~/styles/theme';

type SheetContentProps = PropsWithChildren<{
  sheetId: string;
  title: string;
  message?: string;
  isFullHeight: boolean;
  onClose: () => void;
}>;

/** Inert unless its sheet is on top, so a second tap cannot reach a sheet that is closing. */
export function SheetContent({
  sheetId,
  title,
  message,
  isFullHeight,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTopSheet = useSheetStack().topSheetId === sheetId;

  return (
    <Container
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      $isFullHeight={isFullHeight}
      $isInteractive={isTopSheet}>
      <Column $gap="xs">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="label" weight="regular" color="textMuted">
            {message}
          </AppText>
        )}
      </Column>
      {children}
      <View style={{ height: insets.bottom }} />
    </Container>
  );
}

const Container = styled.View<{ $isFullHeight: boolean; $isInteractive: boolean }>`
  flex: ${({ $isFullHeight }) => ($isFullHeight ? '1' : 'none')};
  gap: ${spacing.lg}px;
  padding: ${spacing.xs}px ${spacing.screen}px 0;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;
