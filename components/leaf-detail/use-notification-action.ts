import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useActionRunner } from '@/components/leaf-detail/use-action-runner';
import type { RootScreenProps } from '@/constants/routes';
import type { Leaf } from '@/domain/leaves/leaf';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { listLeafActions } from '@/domain/leaves/primary-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

type LeafScreenProps = RootScreenProps<'Leaf'>;

/**
 * Performs, once, the notification button that opened the leaf screen. Call it inside `LeafGate`,
 * so that a locked or sensitive leaf is unlocked first.
 */
export function useNotificationAction(leaf: Leaf, onSnooze: () => void): void {
  const navigation = useNavigation<LeafScreenProps['navigation']>();
  const { notificationAction } = useRoute<LeafScreenProps['route']>().params;
  const { now } = useCurrentTime();
  const isVisible = useIsScreenVisible();
  const [startAction] = useActionRunner(leaf.id);

  const performAction = useEffectEvent((): void => {
    navigation.setParams({ notificationAction: undefined });
    if (notificationAction === 'snooze') return onSnooze();
    const actions = listLeafActions(createUnredactedSummary(leaf, now), now);
    const action = actions.find(({ type }) => type === notificationAction);
    if (action !== undefined) startAction(action);
  });
  useEffect(() => {
    // iOS does not open another app until this one is active.
    if (isVisible && notificationAction !== undefined) performAction();
  }, [isVisible, notificationAction]);
}
