import { useSetting } from '@/hooks/use-setting';
import { useGetPermissionsQuery } from '@/store/api/permission-api';

export type AutoImportStatus = 'disabled' | 'starting' | 'active' | 'accessMissing' | 'storageFull';

export function useAutoImportStatus(): AutoImportStatus {
  const isPro = useSetting('isPro');
  const isEnabled = useSetting('isAutoImportEnabled') && isPro;
  const isOutOfStorage = useSetting('isAutoImportOutOfStorage');
  const { data: permissions } = useGetPermissionsQuery(undefined, { skip: !isEnabled });

  if (!isEnabled) return 'disabled';
  if (permissions === undefined) return 'starting';
  if (permissions.photos !== 'granted') return 'accessMissing';
  return isOutOfStorage ? 'storageFull' : 'active';
}
