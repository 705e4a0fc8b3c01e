import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandle,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useRef,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { styled, ThemeProvider, useTheme } from 'styled-components/native';

import { SheetContent } from '~/components/overlays/SheetContent';
import { useSheetStack } from '~/components/overlays/SheetProvider';
import { useSheetBounds } from '~/components/overlays/useSheetBounds';
import { getSheetTheme, radii } from '~/styles/theme';

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Called on a dismissal and when the screen loses focus, not when `isOpen` becomes false. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** Ignores drags and backdrop taps, to protect typed text. The back button calls `onClose`. */
  isLocked?: boolean;
  /** Takes the maximum height and does not scroll, for `children` with a virtualized list. */
  isFullHeight?: boolean;
}>;

/**
 * Each opening mounts a new modal. An unmounted BottomSheetModal animates out with its last
 * content, so a caller can clear the sheet's data as it closes.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  isLocked = false,
  isFullHeight = false,
  onClose,
  ...contentProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { topInset, maxHeight } = useSheetBounds();
  const navigation = useNavigation();
  const sheetId = useId();
  const { registerSheet } = useSheetStack();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const sheetTheme = useMemo(() => getSheetTheme(theme), [theme]);
  const fullHeightSnapPoints = useMemo(() => [maxHeight], [maxHeight]);

  const requestClose = useEffectEvent(() => onClose());

  // Sheets render above the navigator, where one would cover a screen opened by a link or a toast.
  useEffect(() => navigation.addListener('blur', () => requestClose()), [navigation]);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    const unregisterSheet = registerSheet(sheetId);
    // BackHandler calls the newest listener first, so subscribing once keeps the stack order.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      // Unmounting alone leaves the portal behind if the opening animation has not started.
      modal?.dismiss();
      subscription.remove();
      unregisterSheet();
    };
  }, [registerSheet, sheetId]);

  function handleDismiss(): void {
    if (isMountedRef.current) {
      onClose();
    }
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        // Snapping to index 0 absorbs the tap without closing the sheet.
        pressBehavior={isLocked ? 0 : 'close'}
        accessible={!isLocked}
        accessibilityLabel={t('sheet.close')}
        accessibilityHint={t('sheet.closeHint')}
        style={[backdropProps.style, { backgroundColor: theme.colors.scrim }]}
      />
    ),
    [isLocked, t, theme]
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={isFullHeight ? fullHeightSnapPoints : undefined}
      enablePanDownToClose={!isLocked}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      // The defaults merge all content into one "adjustable" accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: theme.colors.sheet }}
      handleComponent={SheetHandle}
      handleIndicatorStyle={{ backgroundColor: theme.colors.textMuted }}
      onDismiss={handleDismiss}>
      <ThemeProvider theme={sheetTheme}>
        <SheetContent
          sheetId={sheetId}
          isFullHeight={isFullHeight}
          onClose={onClose}
          {...contentProps}
        />
      </ThemeProvider>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Background style={style} />;
}

function SheetHandle({ indicatorStyle }: ComponentProps<typeof BottomSheetHandle>): ReactElement {
  return <HandleIndicator style={indicatorStyle} />;
}

const Background = styled.View`
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
`;

const HandleIndicator = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0;
  border-radius: ${radii.pill}px;
`;
