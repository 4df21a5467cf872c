import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { showToast } from '@/components/ui/toast';
import type { LeafAction } from '@/domain/leaves/primary-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useWorkflow } from '@/hooks/use-workflow';
import type { CalendarResult } from '@/services/calendar';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';
import { undoLeafArchival } from '@/workflows/leaves/schedule-commands';

/** The returned function performs an action of the leaf, then navigates or reports its result. */
export function useActionRunner(
  leafId: string,
  onCompleted?: (action: LeafAction) => void,
): [startAction: (action: LeafAction) => void, isRunning: boolean] {
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();
  const performAction = useWorkflow(performPrimaryAction);
  const [startUndo] = useAction(useWorkflow(undoLeafArchival));
  const openSettingsAction = useOpenSettingsAction();
  const undoAction = { label: 'Undo', onPress: () => startUndo(leafId) };

  function reportCalendarResult(result: CalendarResult | undefined): void {
    if (result === 'saved') showToast({ message: 'Added to your calendar' });
    if (result !== 'denied') return;
    showToast({
      type: 'error',
      message: 'Allow calendar access to add this.',
      action: openSettingsAction,
    });
  }

  return useAction(async (action: LeafAction) => {
    if (action.type === 'cookMode' && !requirePro('cookMode')) return;
    const { isCompleted, calendarResult } = await performAction(leafId, action);
    reportCalendarResult(calendarResult);
    if (action.type === 'copy') showToast({ message: 'Copied' });
    if (action.type === 'complete') showToast({ message: 'Marked as done', action: undoAction });
    if (action.type === 'edit') navigation.navigate('EditLeaf', { leafId });
    if (action.type === 'ticket') navigation.navigate('Ticket', { leafId });
    if (action.type === 'cookMode') navigation.navigate('CookMode', { leafId });
    if (isCompleted) onCompleted?.(action);
  });
}
