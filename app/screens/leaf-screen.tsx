import type { ReactNode } from 'react';

import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import { LeafPage } from '@/components/leaf-detail/leaf-page';
import type { RootScreenProps } from '@/constants/routes';

export function LeafScreen({ route }: RootScreenProps<'Leaf'>): ReactNode {
  return <LeafGate leafId={route.params.leafId}>{(view) => <LeafPage view={view} />}</LeafGate>;
}
