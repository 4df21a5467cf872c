import { hasActiveLeafWithCoordinates } from '@/database/reminder-repository';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { isReminderTypeEnabled } from '@/domain/settings';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Also stores `lastPosition`, which survives a missing fix but not a revoked permission. */
export async function readPosition(context: WorkflowContext): Promise<Coordinates | null> {
  const { location } = context.services;
  const permission = await location.getPermission();
  const isPermitted = permission === 'foreground' || permission === 'background';
  const position = isPermitted ? await location.getPosition() : null;
  if (position !== null || !isPermitted) context.updateSettings({ lastPosition: position });
  return position;
}

/** Reads the position only when a reminder depends on it, and clears it when no leaf can use it. */
export async function refreshPosition(context: WorkflowContext): Promise<void> {
  const { database, services } = context;
  const settings = context.getSettings();
  if (!(await hasActiveLeafWithCoordinates(database, services.clock.getTime()))) {
    if (settings.lastPosition !== null) context.updateSettings({ lastPosition: null });
    return;
  }
  if (isReminderTypeEnabled(settings, 'leave') || isReminderTypeEnabled(settings, 'nearby')) {
    await readPosition(context);
  }
}
