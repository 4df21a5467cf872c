import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import type { ButtonAction } from '@/components/ui/button-props';
import { showToast } from '@/components/ui/toast';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getPrimaryAction } from '@/domain/leaves/primary-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { useWorkflow } from '@/hooks/use-workflow';
import type { CalendarResult } from '@/services/calendar';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';

/** Returns the props of a button. A leaf whose details are redacted opens instead. */
export function usePrimaryAction(
  leaf: LeafSummary,
  onCompleted?: () => void,
): ButtonAction & { isLoading: boolean } {
  const { id: leafId, details } = leaf;
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();
  const performAction = useWorkflow(performPrimaryAction);
  const action = useTimeSelector(
    ({ now }) => details && getPrimaryAction({ ...leaf, ...details }, now),
  );
  const openSettingsAction = useOpenSettingsAction();

  function reportCalendarResult(result: CalendarResult | undefined): void {
    if (result === 'saved') showToast({ message: 'Added to your calendar' });
    if (result !== 'denied') return;
    showToast({
      type: 'error',
      message: 'Allow calendar access to add this.',
      action: openSettingsAction,
    });
  }

  const [onPress, isLoading] = useAction(async () => {
    if (action === null) return navigation.navigate('Leaf', { leafId });
    if (action.type === 'cookMode' && !requirePro('cookMode')) return;
    const { isCompleted, calendarResult } = await performAction(leafId, action);
    reportCalendarResult(calendarResult);
    if (action.type === 'copy') showToast({ message: 'Copied' });
    if (action.type === 'edit') navigation.navigate('EditLeaf', { leafId });
    if (action.type === 'ticket') navigation.navigate('Ticket', { leafId });
    if (action.type === 'cookMode') navigation.navigate('CookMode', { leafId });
    if (isCompleted) onCompleted?.();
  });

  return { label: action?.label ?? 'Open', onPress, isLoading };
}
