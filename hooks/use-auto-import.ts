import { useEffect } from 'react';

import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetPermissionsQuery } from '@/store/api/permission-api';
import { subscribeToPhotoLibrary } from '@/workflows/import/auto-import';

/** Observes the photo library only while automatic import is on and has full access. */
export function useAutoImport(): void {
  const isPro = useSetting('isPro');
  const isEnabled = useSetting('isAutoImportEnabled') && isPro;
  const { data: permissions } = useGetPermissionsQuery(undefined, { skip: !isEnabled });
  const subscribe = useWorkflow(subscribeToPhotoLibrary);
  const isActive = isEnabled && permissions?.photos === 'granted';

  useEffect(() => (isActive ? subscribe() : undefined), [isActive, subscribe]);
}
