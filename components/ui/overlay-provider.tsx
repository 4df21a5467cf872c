import type { PropsWithChildren, ReactNode } from 'react';

import { ConfirmationProvider } from '@/components/ui/confirmation-provider';
import { PrivacyCoverProvider } from '@/components/ui/privacy-cover';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { ToastHost } from '@/components/ui/toast';
import { ToastClearanceProvider } from '@/components/ui/toast-clearance';

/**
 * Hosts, from bottom to top: sheets, the dialog, toasts and the privacy cover. A sheet's content
 * renders here, so it can read only the contexts that enclose this provider.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PrivacyCoverProvider>
      <ToastClearanceProvider>
        <ConfirmationProvider>
          <SheetProvider>{children}</SheetProvider>
        </ConfirmationProvider>
        <ToastHost />
      </ToastClearanceProvider>
    </PrivacyCoverProvider>
  );
}
