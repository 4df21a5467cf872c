import type { ReactNode } from 'react';

import { HomeContent } from '@/components/home/home-content';
import { HomeHeader } from '@/components/home/home-header';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function HomeScreen(): ReactNode {
  const { data: activeLeaves, isError, refetch } = useListActiveLeavesQuery();
  if (activeLeaves !== undefined && !isError) return <HomeContent activeLeaves={activeLeaves} />;
  return (
    <ScrollScreen hasTabBar header={<HomeHeader hasLeaves={false} />}>
      {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
    </ScrollScreen>
  );
}
