import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { Fill } from '~/atoms/Flex';

type SheetStack = {
  topSheetId: string | undefined;
  /** Pushes `sheetId` on the stack and returns the function that removes it. */
  registerSheet: (sheetId: string) => () => void;
};

const SheetStackContext = createContext<SheetStack | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [sheetId, ...ids]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const [topSheetId] = sheetIds;
  const stack = useMemo(() => ({ topSheetId, registerSheet }), [topSheetId, registerSheet]);

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <Fill aria-hidden={topSheetId !== undefined} collapsable={false}>
          {children}
        </Fill>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('useSheetStack requires a SheetProvider ancestor');
  }
  return stack;
}
