import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmationDialog, type ConfirmationOptions } from '@/components/ui/confirmation-dialog';

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);
const CancelConfirmationContext = createContext((): void => {});

/** Returns a function that opens the dialog and resolves to true when the user confirms. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  }
  return requestConfirmation;
}

/** Returns a function that closes an open dialog as its Cancel button does. */
export function useCancelConfirmation(): () => void {
  return use(CancelConfirmationContext);
}

// The dialog is not a native Modal: iOS cannot present a picker while a Modal is being dismissed.
export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [options, setOptions] = useState<ConfirmationOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((nextOptions) => {
    // A new request cancels an unanswered one.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(nextOptions.title);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleResult(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <CancelConfirmationContext value={() => handleResult(false)}>
        <View aria-hidden={options !== null} collapsable={false} style={styles.content}>
          {children}
        </View>
      </CancelConfirmationContext>
      {options && <ConfirmationDialog {...options} onResult={handleResult} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
