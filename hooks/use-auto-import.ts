import { useEffect } from 'react';

import { useAutoImportStatus } from '@/hooks/use-auto-import-status';
import { useWorkflow } from '@/hooks/use-workflow';
import { subscribeToPhotoLibrary } from '@/workflows/import/auto-import';

/** Observes the photo library only while automatic import is on and has full access. */
export function useAutoImport(): void {
  const status = useAutoImportStatus();
  const subscribe = useWorkflow(subscribeToPhotoLibrary);
  const shouldObserve = status === 'active' || status === 'storageFull';
  useEffect(() => (shouldObserve ? subscribe() : undefined), [shouldObserve, subscribe]);
}
