import { useId, useLayoutEffect, type ReactNode } from 'react';

import type { SheetProps } from '@/components/ui/sheet-content';
import { useSheetStack } from '@/components/ui/sheet-provider';

/**
 * A bottom sheet. `SheetProvider` renders its content one commit after the caller's, so keep the
 * state of a text input inside the content.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps & { isOpen: boolean }): ReactNode {
  return isOpen && <SheetPortal {...sheetProps} />;
}

function SheetPortal(sheetProps: SheetProps): null {
  const { showSheet, closeSheet } = useSheetStack();
  const sheetId = useId();
  useLayoutEffect(() => showSheet(sheetId, sheetProps), [showSheet, sheetId, sheetProps]);
  useLayoutEffect(() => () => closeSheet(sheetId), [closeSheet, sheetId]);
  return null;
}
