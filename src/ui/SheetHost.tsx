import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => {
  throw new Error('Sheet requires a SheetHost ancestor.');
});

/** Displays sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}
