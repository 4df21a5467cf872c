import type { ReactNode } from 'react';

import { ImportSessionSheet } from '@/components/import/import-session-sheet';
import { useAppSelector } from '@/hooks/use-app-selector';
import { useAutoImport } from '@/hooks/use-auto-import';

/** Serves the import queue, one request at a time. */
export function ImportSheet(): ReactNode {
  const request = useAppSelector((state) => state.importQueue.at(0));
  useAutoImport();
  return request && <ImportSessionSheet key={request.id} request={request} />;
}
