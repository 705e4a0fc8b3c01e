import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetProvider } from '~/components/overlays/SheetProvider';
import { ToastProvider } from '~/components/overlays/ToastProvider';

/** Sheet content renders here through a portal, so it reads only contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardProvider>
      <ToastProvider>
        <SheetProvider>{children}</SheetProvider>
      </ToastProvider>
    </KeyboardProvider>
  );
}
