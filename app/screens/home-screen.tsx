import type { ReactNode } from 'react';

import { DatabaseRecovery } from '@/components/backup/database-recovery';
import { HomeContent } from '@/components/home/home-content';
import { HomeHeader } from '@/components/home/home-header';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useListActiveLeavesQuery } from '@/store/api/leaf-api';

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { data: activeLeaves, isError, error, refetch } = useListActiveLeavesQuery();
  if (activeLeaves !== undefined && !isError) return <HomeContent activeLeaves={activeLeaves} />;
  const failure =
    error?.code === 'databaseUnreadable' ? (
      <DatabaseRecovery onRetry={refetch} onReplaced={() => navigation.navigate('Backup')} />
    ) : (
      <ErrorState onRetry={refetch} />
    );
  return (
    <ScrollScreen hasTabBar header={<HomeHeader hasLeaves={false} />}>
      {isError ? failure : <LoadingState />}
    </ScrollScreen>
  );
}
