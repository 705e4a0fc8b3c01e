import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { useContentStyle } from '~/components/layout/useContentStyle';

/** Points kept visible under the caret: the rest of the input and one line of error text. */
const CARET_CLEARANCE = 48;

type FormLayoutProps = PropsWithChildren<{ footer?: ReactNode }>;

/**
 * Scrolling body that keeps the focused field and `footer` above the keyboard. It must reach the
 * bottom of the window, so it belongs on stack screens, not inside a tab.
 */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const contentStyle = useContentStyle(hasFooter);
  // The open keyboard covers the footer's bottom inset.
  const visibleFooterHeight = hasFooter ? Math.max(0, footerHeight - insets.bottom) : 0;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={visibleFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}>
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
