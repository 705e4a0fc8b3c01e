import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { styled } from 'styled-components/native';

/** Registers an open sheet and returns the function that unregisters it. */
type RegisterSheet = () => () => void;

export const SheetRegistryContext = createContext<RegisterSheet | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback<RegisterSheet>(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <BottomSheetModalProvider>
        <Content aria-hidden={openSheetCount > 0} collapsable={false}>
          {children}
        </Content>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}

const Content = styled.View`
  flex: 1;
`;
