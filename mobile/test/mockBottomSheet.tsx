import { Portal, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';

/**
 * The package's mock renders a modal inline, inside the screen that an open sheet hides from
 * accessibility queries. This one renders it through a portal, as the real modal does.
 */
export const mockBottomSheet = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }: PropsWithChildren) => <Portal>{children}</Portal>,
  useBottomSheetInternal: () => null,
};
