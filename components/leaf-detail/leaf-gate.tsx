import { LeafIcon } from '@solar-icons/react-native/bold/leaf';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { Fragment, type ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { LockedPreview } from '@/components/leaf-detail/locked-preview';
import { useLeafGate } from '@/components/leaf-detail/use-leaf-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

interface LeafGateProps {
  leafId: string;
  /** Renders the whole screen. It is a plain function, so it must not call hooks. */
  children: (view: GrantedLeafView) => ReactNode;
}

/** Renders `children` while the user may see the leaf, and otherwise a screen that says why not. */
export function LeafGate({ leafId, children }: LeafGateProps): ReactNode {
  const { view, error, refetch, isPasscodeMissing, requestUnlock } = useLeafGate(leafId);
  // A link can change the leaf of a mounted screen, which must not keep the other leaf's state.
  if (view?.access === 'granted') return <Fragment key={leafId}>{children(view)}</Fragment>;
  if (view?.access === 'upgradeRequired') return <LockedPreview leaf={view.summary} />;

  function renderState(): ReactNode {
    if (error?.code === 'leafNotFound') {
      return <EmptyState icon={LeafIcon} {...ERROR_MESSAGES.leafNotFound} />;
    }
    if (error !== undefined) return <ErrorState onRetry={refetch} />;
    if (view === undefined) return <LoadingState />;
    const code = isPasscodeMissing ? 'authenticationUnavailable' : 'authenticationRequired';
    return (
      <EmptyState
        {...ERROR_MESSAGES[code]}
        icon={LockKeyholeIcon}
        action={{ label: 'Unlock', onPress: requestUnlock }}
      />
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title={view?.summary.title} />}>
      {renderState()}
    </ScrollScreen>
  );
}
