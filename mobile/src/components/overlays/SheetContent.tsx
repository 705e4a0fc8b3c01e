import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { FOOTER_FADE_HEIGHT, FooterFade } from '~/components/layout/FooterFade';
import { useSheetStack } from '~/components/overlays/SheetProvider';
import { spacing } from '~/styles/theme';

type SheetContentProps = PropsWithChildren<{
  sheetId: string;
  title: string;
  message?: string;
  footer?: ReactNode;
  isFullHeight: boolean;
  onClose: () => void;
}>;

/** Inert unless its sheet is on top, so a second tap cannot reach a sheet that is closing. */
export function SheetContent({
  sheetId,
  title,
  message,
  footer,
  isFullHeight,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const bottomMargin = useSafeAreaInsets().bottom + spacing.lg;
  const isTopSheet = useSheetStack().topSheetId === sheetId;
  // The sheet takes its height from the scrolling content, which must reserve the footer's.
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = bottomMargin + (footer ? footerHeight + FOOTER_FADE_HEIGHT : 0);

  const body = (
    <Body $gap="lg" style={[{ paddingBottom }, isFullHeight && { flex: 1 }]}>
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
    </Body>
  );

  return (
    <Container
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      $isInteractive={isTopSheet}>
      {isFullHeight ? (
        body
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
      )}
      {footer ? (
        <Footer style={{ paddingBottom: bottomMargin }}>
          <FooterFade color="sheet" />
          <Column
            $gap="md"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </Column>
        </Footer>
      ) : null}
    </Container>
  );
}

const Container = styled.View<{ $isInteractive: boolean }>`
  flex: 1;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;

const Body = styled(Column)`
  padding: ${spacing.xs}px ${spacing.screen}px 0;
`;

const Footer = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 0 ${spacing.screen}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;
