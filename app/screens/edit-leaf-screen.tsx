import type { ReactNode } from 'react';

import { LeafEditPage } from '@/components/editor/leaf-edit-page';
import { useEditSession } from '@/components/editor/use-edit-session';
import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import type { RootScreenProps } from '@/constants/routes';

export function EditLeafScreen({ route }: RootScreenProps<'EditLeaf'>): ReactNode {
  const { leafId } = route.params;
  // The session is outside the gate, which unmounts its content when a sensitive leaf relocks.
  const session = useEditSession(leafId);
  return (
    <LeafGate leafId={leafId}>{(view) => <LeafEditPage view={view} session={session} />}</LeafGate>
  );
}
