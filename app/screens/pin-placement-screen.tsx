import type { ReactNode } from 'react';

import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import { PinEditor } from '@/components/map/pin-editor';
import { ProScreenGate } from '@/components/pro/pro-screen-gate';
import type { RootScreenProps } from '@/constants/routes';

export function PinPlacementScreen({ route }: RootScreenProps<'PinPlacement'>): ReactNode {
  return (
    <ProScreenGate feature="tree">
      <LeafGate leafId={route.params.leafId}>
        {({ leaf }) =>
          (leaf.kind === 'place' || leaf.kind === 'event') && <PinEditor leaf={leaf} />
        }
      </LeafGate>
    </ProScreenGate>
  );
}
