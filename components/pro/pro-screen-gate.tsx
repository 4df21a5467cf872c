import type { PropsWithChildren, ReactNode } from 'react';

import { ProGate } from '@/components/pro/pro-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ProFeature } from '@/constants/routes';
import { useSetting } from '@/hooks/use-setting';

/** `ProGate` for `children` that are a whole modal screen. */
export function ProScreenGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>): ReactNode {
  if (useSetting('isPro')) return children;
  return (
    <Screen header={<ScreenHeader isModal />}>
      <ProGate feature={feature} />
    </Screen>
  );
}
