import type { ReactNode } from 'react';

import { UnsavedDraftsSheet } from '@/components/import/unsaved-drafts-sheet';
import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import { LeafPage } from '@/components/leaf-detail/leaf-page';
import type { RootScreenProps } from '@/constants/routes';

export function LeafScreen({ route, navigation }: RootScreenProps<'Leaf'>): ReactNode {
  const { leafId, draftOffer } = route.params;
  return (
    <>
      <LeafGate leafId={leafId}>{(view) => <LeafPage view={view} />}</LeafGate>
      {draftOffer && (
        <UnsavedDraftsSheet
          key={leafId}
          leafId={leafId}
          contentHash={draftOffer.contentHash}
          onClose={() => navigation.setParams({ draftOffer: undefined })}
        />
      )}
    </>
  );
}
