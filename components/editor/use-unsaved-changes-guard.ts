import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from '@/components/editor/use-discard-confirmation';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Asks before the screen is left with changes. The returned function leaves without asking. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
