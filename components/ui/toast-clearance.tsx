import { NavigationContext } from '@react-navigation/native';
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

interface Clearance {
  id: string;
  height: number;
}

const SetClearancesContext = createContext<Dispatch<SetStateAction<Clearance[]>>>(() => {});
const MaxClearanceContext = createContext(0);

export function ToastClearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [clearances, setClearances] = useState<Clearance[]>([]);
  return (
    <SetClearancesContext value={setClearances}>
      <MaxClearanceContext value={Math.max(0, ...clearances.map(({ height }) => height))}>
        {children}
      </MaxClearanceContext>
    </SetClearancesContext>
  );
}

export function useMaxToastClearance(): number {
  return use(MaxClearanceContext);
}

/** Keeps toasts off the bottom `height` points of the window while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const setClearances = use(SetClearancesContext);
  // Undefined in a sheet, which belongs to no screen.
  const navigation = use(NavigationContext);
  const id = useId();

  useEffect(() => {
    if (height === 0) return;
    const addClearance = (): void => setClearances((items) => [...items, { id, height }]);
    const removeClearance = (): void =>
      setClearances((items) => items.filter((item) => item.id !== id));
    if (navigation?.isFocused() ?? true) addClearance();
    const removeFocusListener = navigation?.addListener('focus', addClearance);
    const removeBlurListener = navigation?.addListener('blur', removeClearance);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      removeClearance();
    };
  }, [height, id, navigation, setClearances]);
}
