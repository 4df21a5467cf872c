import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open sheets, from bottom to top, and their setter. */
const SheetStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => {},
]);

/** Hosts sheets, and hides the page from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={[sheetIds, setSheetIds]}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.page}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet on the stack while it is mounted, and returns its id. */
export function useSheetRegistration(): string {
  const [, setSheetIds] = use(SheetStackContext);
  const sheetId = useId();

  useLayoutEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return sheetId;
}

/** False for a sheet that another covers, and for one that is closing. */
export function useIsTopSheet(sheetId: string): boolean {
  const [sheetIds] = use(SheetStackContext);
  return sheetIds.at(-1) === sheetId;
}

/** Wraps a sheet and its backdrop, and exposes them to screen readers only while on top. */
export function SheetContainer({
  sheetId,
  children,
}: PropsWithChildren<{ sheetId: string }>): ReactNode {
  const isTopSheet = useIsTopSheet(sheetId);
  return (
    <View
      aria-hidden={!isTopSheet}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
