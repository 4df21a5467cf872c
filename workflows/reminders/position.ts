import { hasActiveLeafWithCoordinates } from '@/database/reminder-repository';
import type { Coordinates } from '@/domain/leaf-fields';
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

/** Reads the position only when a reminder depends on it. */
export async function refreshPosition(context: WorkflowContext): Promise<void> {
  const { database, services } = context;
  const settings = context.getSettings();
  const isRequired =
    (isReminderTypeEnabled(settings, 'leave') || isReminderTypeEnabled(settings, 'nearby')) &&
    (await hasActiveLeafWithCoordinates(database, services.clock.getTime()));
  if (isRequired) await readPosition(context);
  else if (settings.lastPosition !== null) context.updateSettings({ lastPosition: null });
}
