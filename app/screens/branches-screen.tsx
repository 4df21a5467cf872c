import type { ReactNode } from 'react';

import { BranchDirectory } from '@/components/branches/branch-directory';
import { ProGate } from '@/components/pro/pro-gate';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useBranchOverview } from '@/hooks/use-branch-overview';

export function BranchesScreen(): ReactNode {
  const { data: overview, isError, refetch } = useBranchOverview();
  const content = overview ? <BranchDirectory {...overview} /> : <LoadingState />;
  return (
    <ScrollScreen header={<ScreenHeader title="Branches" />}>
      <ProGate feature="tree">{isError ? <ErrorState onRetry={refetch} /> : content}</ProGate>
    </ScrollScreen>
  );
}
