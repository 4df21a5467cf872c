import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { BulkFindings } from '@/components/bulk-import/bulk-findings';
import { BulkImportFooter } from '@/components/bulk-import/bulk-import-footer';
import { useBulkStatus } from '@/components/bulk-import/use-bulk-status';
import { useAction } from '@/components/feedback/use-action';
import { ImportIllustration } from '@/components/import/import-illustration';
import { ScreenshotImage } from '@/components/import/screenshot-image';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useWorkflow } from '@/hooks/use-workflow';
import { useGetBulkResultsQuery } from '@/store/api/bulk-import-api';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';
import { closeBulkImport } from '@/workflows/import/bulk-import';

export function BulkImportScreen(): ReactNode {
  const status = useBulkStatus();
  const { data: results, isError, refetch } = useGetBulkResultsQuery();
  const { data: activeLeaves = [] } = useListActiveLeavesQuery();
  const isRunning = status === 'running';
  const [startClosing] = useAction(useWorkflow(closeBulkImport));

  // Home links to the findings until they have been seen.
  const handleUnmount = useEffectEvent((): void => {
    if (status === 'finished') startClosing();
  });
  useEffect(() => () => handleUnmount(), []);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Your catch" />}
      footer={<BulkImportFooter status={status} />}
    >
      <ImportIllustration pose={isRunning ? 'importing' : 'pleased'}>
        {isRunning && <ScreenshotImage imagePath={null} />}
      </ImportIllustration>
      {isError && <ErrorState onRetry={refetch} />}
      {results && status !== 'none' && (
        <BulkFindings results={results} activeLeaves={activeLeaves} isRunning={isRunning} />
      )}
    </ScrollScreen>
  );
}
