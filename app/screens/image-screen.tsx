import type { ReactNode } from 'react';

import { ImagePage } from '@/components/leaf-detail/image-page';
import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import type { RootScreenProps } from '@/constants/routes';

export function ImageScreen({ route }: RootScreenProps<'Image'>): ReactNode {
  const { leafId, screenshotIndex } = route.params;
  return (
    <LeafGate leafId={leafId}>
      {({ screenshots }) => <ImagePage screenshots={screenshots} initialIndex={screenshotIndex} />}
    </LeafGate>
  );
}
