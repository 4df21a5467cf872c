import type { PropsWithChildren, ReactNode } from 'react';

import { ConfirmationProvider } from '@/components/ui/confirmation-provider';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { ToastHost } from '@/components/ui/toast';

/**
 * Hosts sheets, the dialog above them, and toasts above both. A sheet's content renders here, so
 * it can read only the contexts that enclose this provider.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <ConfirmationProvider>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmationProvider>
      <ToastHost />
    </>
  );
}
