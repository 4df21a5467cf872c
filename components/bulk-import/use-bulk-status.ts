import type { BulkProgress } from '@/database/bulk-import-repository';
import { useSetting } from '@/hooks/use-setting';
import { useGetBulkProgressQuery } from '@/store/api/bulk-import-api';

export type BulkStatus = 'none' | 'running' | 'stopped' | 'finished';

function getBulkStatus(progress: BulkProgress | undefined, isStopped: boolean): BulkStatus {
  if (progress === undefined || progress.totalCount === 0) return 'none';
  if (progress.processedCount === progress.totalCount) return 'finished';
  return isStopped ? 'stopped' : 'running';
}

export function useBulkStatus(): BulkStatus {
  const isStopped = useSetting('bulkImportStopReason') !== null;
  return useGetBulkProgressQuery(undefined, {
    selectFromResult: ({ data }) => ({ bulkStatus: getBulkStatus(data, isStopped) }),
  }).bulkStatus;
}
