import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetProps } from '@/components/ui/sheet-content';
import { SheetFrame } from '@/components/ui/sheet-frame';

interface SheetEntry {
  id: string;
  props: SheetProps;
  /** The index, in the root stack, of the screen that the sheet covers. */
  routeIndex: number;
  /** A suspended sheet is hidden under a later screen, and keeps its state. */
  status: 'open' | 'suspended' | 'closing';
}

interface SheetStack {
  /** Adds the sheet, or updates its props. */
  showSheet(id: string, props: SheetProps): void;
  closeSheet(id: string): void;
  /** Shows the suspended sheets over the current screen. */
  resumeSheets(): void;
}

const SheetStackContext = createContext<SheetStack | null>(null);
const HasOpenSheetContext = createContext(false);

export function useSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (sheetStack === null) throw new Error('useSheetStack requires a SheetProvider ancestor');
  return sheetStack;
}

export function useHasOpenSheet(): boolean {
  return use(HasOpenSheetContext);
}

function removeSheet(sheets: SheetEntry[], id: string): SheetEntry[] {
  return sheets.filter((sheet) => sheet.id !== id);
}

function applyRouteIndex(sheet: SheetEntry, routeIndex: number): SheetEntry {
  if (sheet.status === 'closing') return sheet;
  if (routeIndex > sheet.routeIndex) return { ...sheet, status: 'suspended' };
  return { ...sheet, routeIndex, status: 'open' };
}

/** Renders sheets as plain views over `children`, since a native Modal would cover the toasts. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const navigation = use(NavigationContainerRefContext);
  const [sheets, setSheets] = useState<SheetEntry[]>([]);

  const sheetStack = useMemo((): SheetStack => {
    const getRouteIndex = (): number => navigation?.getRootState()?.index ?? 0;
    return {
      showSheet(id, props) {
        const routeIndex = getRouteIndex();
        setSheets((entries) =>
          entries.some((sheet) => sheet.id === id && sheet.status !== 'closing')
            ? entries.map((sheet) => (sheet.id === id ? { ...sheet, props } : sheet))
            : [...removeSheet(entries, id), { id, props, routeIndex, status: 'open' }],
        );
      },
      closeSheet(id) {
        setSheets((entries) =>
          entries.map((sheet) => (sheet.id === id ? { ...sheet, status: 'closing' } : sheet)),
        );
      },
      resumeSheets() {
        const routeIndex = getRouteIndex();
        setSheets((entries) =>
          entries.map((sheet) => applyRouteIndex({ ...sheet, routeIndex }, routeIndex)),
        );
      },
    };
  }, [navigation]);

  useEffect(
    () =>
      navigation?.addListener('state', ({ data }) => {
        const routeIndex = data.state?.index ?? 0;
        setSheets((entries) => entries.map((sheet) => applyRouteIndex(sheet, routeIndex)));
      }),
    [navigation],
  );

  const topSheet = sheets.filter(({ status }) => status === 'open').at(-1);
  const hasOpenSheet = topSheet !== undefined;
  return (
    <SheetStackContext value={sheetStack}>
      <HasOpenSheetContext value={hasOpenSheet}>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.page}>
          {children}
        </View>
        {sheets.map(({ id, props, status }) => (
          <SheetFrame
            key={id}
            sheetProps={props}
            isVisible={status === 'open'}
            isActive={id === topSheet?.id}
            isClosing={status === 'closing'}
            onClosed={() => setSheets((entries) => removeSheet(entries, id))}
          />
        ))}
      </HasOpenSheetContext>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
