import type { ReactNode } from 'react';

import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import { TicketPage } from '@/components/trips/ticket-page';
import type { RootScreenProps } from '@/constants/routes';

export function TicketScreen({ route }: RootScreenProps<'Ticket'>): ReactNode {
  return <LeafGate leafId={route.params.leafId}>{(view) => <TicketPage view={view} />}</LeafGate>;
}
