import type { ReactNode } from 'react';

import { CookPage } from '@/components/cook-mode/cook-page';
import { useCookSession } from '@/components/cook-mode/use-cook-session';
import { LeafGate } from '@/components/leaf-detail/leaf-gate';
import { ProScreenGate } from '@/components/pro/pro-screen-gate';
import type { RootScreenProps } from '@/constants/routes';

export function CookModeScreen({ route }: RootScreenProps<'CookMode'>): ReactNode {
  const session = useCookSession();
  return (
    <ProScreenGate feature="cookMode">
      <LeafGate leafId={route.params.leafId}>
        {({ leaf }) => leaf.kind === 'recipe' && <CookPage leaf={leaf} session={session} />}
      </LeafGate>
    </ProScreenGate>
  );
}
