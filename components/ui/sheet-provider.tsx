import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useId,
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

/** Wraps one sheet, and hides it from screen readers while another covers it. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const [sheetIds, setSheetIds] = use(SheetStackContext);
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return (
    <View
      aria-hidden={sheetIds.at(-1) !== sheetId}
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
