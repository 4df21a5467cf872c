import type { ReactNode } from 'react';

import { ProGate } from '@/components/pro/pro-gate';
import { TripGroupContent } from '@/components/trips/trip-group-content';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import type { RootScreenProps } from '@/constants/routes';

export function TripGroupScreen({ route }: RootScreenProps<'TripGroup'>): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Twig" />}>
      <ProGate feature="tripGroups">
        <TripGroupContent tripGroupId={route.params.tripGroupId} />
      </ProGate>
    </ScrollScreen>
  );
}
