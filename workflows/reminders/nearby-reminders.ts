import { findLeaf } from '@/database/leaf-repository';
import { getDeliveryTimes, upsertDelivery } from '@/database/reminder-repository';
import { redactLeaf, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { createLeafReminder } from '@/domain/reminders/leaf-reminders';
import { findNearestPlaces } from '@/domain/reminders/nearby-places';
import type { Reminder } from '@/domain/reminders/reminder';
import { isReminderTypeEnabled } from '@/domain/settings';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

const GEOFENCE_RADIUS_METERS = 200;
/** The system also reports an entry at each registration and app start inside a geofence. */
const COOLDOWN_MS = 7 * DAY_MS;
/** "I'm here now" registers a geofence around the user, who needs no reminder of it. */
const RECENTLY_OPENED_MS = HOUR_MS;

async function canPresentNearbyReminders(context: WorkflowContext): Promise<boolean> {
  const { location, notifier } = context.services;
  return (
    isReminderTypeEnabled(context.getSettings(), 'nearby') &&
    (await location.getPermission()) === 'background' &&
    (await notifier.getPermission()) === 'granted'
  );
}

export async function reconcileGeofences(
  context: WorkflowContext,
  leaves: LeafSummary[],
): Promise<void> {
  const isEnabled = await canPresentNearbyReminders(context);
  const places = isEnabled ? findNearestPlaces(leaves, context.getSettings().lastPosition) : [];
  const geofences = places
    .map((place) => ({ ...place, radiusMeters: GEOFENCE_RADIUS_METERS }))
    // A move that only reorders the same places must not register them again.
    .sort((first, second) => (first.leafId < second.leafId ? -1 : 1));
  const geofencesJson = JSON.stringify(geofences);
  if (context.state.registeredGeofencesJson === geofencesJson) return;
  context.state.registeredGeofencesJson = null;
  await context.services.location.setGeofences(geofences);
  context.state.registeredGeofencesJson = geofencesJson;
}

/** Returns false when the reminder's previous cooldown has not ended. */
function startCooldown({ database }: WorkflowContext, reminder: Reminder): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const deliveredAt = (await getDeliveryTimes(transaction)).get(reminder.id);
    if (deliveredAt !== undefined && reminder.fireAt - deliveredAt < COOLDOWN_MS) return false;
    await upsertDelivery(transaction, reminder);
    return true;
  });
}

export async function presentNearbyReminder(
  context: WorkflowContext,
  leafId: string,
): Promise<void> {
  if (!(await canPresentNearbyReminders(context))) return;
  const leaf = await findLeaf(context.database, leafId);
  const tier = getTierContext(context);
  if (leaf === null || getLeafState(leaf, tier.now) === 'archived') return;
  if (tier.now - leaf.lastOpenedAt < RECENTLY_OPENED_MS) return;

  const reminder = createLeafReminder(redactLeaf(leaf, tier), {
    type: 'nearby',
    fireAt: tier.now,
    body: 'You saved this place, and it’s a short walk away.',
  });
  if (!(await startCooldown(context, reminder))) return;
  await context.services.notifier.presentReminder(reminder);
}
