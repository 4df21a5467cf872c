import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { serializeError } from '@/domain/app-error';
import { useAppSelector } from '@/hooks/use-app-selector';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useLeafView } from '@/hooks/use-leaf-view';
import { useWorkflow } from '@/hooks/use-workflow';
import { openLeaf } from '@/workflows/leaves/leaf-commands';

type LeafViewResult = ReturnType<typeof useLeafView>;

interface LeafGateState extends LeafViewResult {
  isPasscodeMissing: boolean;
  requestUnlock(): void;
}

/** Locking and unlocking reload the view. The previous one stays meanwhile, so nothing unmounts. */
function useRetainedLeafView(leafId: string): LeafViewResult {
  const result = useLeafView(leafId);
  const isUnlocked = useAppSelector((state) => state.session.unlockedLeafIds.includes(leafId));
  const [lastView, setLastView] = useState(result.view);
  if (result.view !== undefined && result.view !== lastView) setLastView(result.view);

  const isLoading = result.view === undefined && result.error === undefined;
  if (!isLoading || lastView?.summary.id !== leafId) return result;
  const { summary } = lastView;
  const isRelocked = summary.isSensitive && !isUnlocked;
  return { ...result, view: isRelocked ? { access: 'authenticationRequired', summary } : lastView };
}

/** Loads a leaf and calls `openLeaf` once, which shows the biometric prompt where one is due. */
export function useLeafGate(leafId: string): LeafGateState {
  const result = useRetainedLeafView(leafId);
  const { view } = result;
  const isVisible = useIsScreenVisible();
  useContentProtection(view?.summary.isSensitive === true);

  const runOpenLeaf = useWorkflow(openLeaf);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
  const [requestUnlock] = useAction(async () => {
    try {
      await runOpenLeaf(leafId);
      setIsPasscodeMissing(false);
    } catch (error) {
      const isUnavailable = serializeError(error).code === 'authenticationUnavailable';
      setIsPasscodeMissing(isUnavailable);
      if (!isUnavailable) throw error;
    }
  });

  // The system cancels a prompt that starts before the app is active, as after a notification tap.
  const canOpen = isVisible && view?.summary.isUpgradeRequired === false;
  const openedLeafIdRef = useRef<string | null>(null);
  const handleOpen = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (!canOpen || openedLeafIdRef.current === leafId) return;
    openedLeafIdRef.current = leafId;
    handleOpen();
  }, [canOpen, leafId]);

  return { ...result, isPasscodeMissing, requestUnlock };
}
