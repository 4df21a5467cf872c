import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { GeofencingEventType, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Logger } from '@/services/logger';

// The operating system stores these names across app updates.
export const GEOFENCE_TASK_NAME = 'geofence-entry';
const PERIODIC_TASK_NAME = 'periodic-refresh';
const MIN_INTERVAL_MINUTES = 15;

interface BackgroundTaskHandlers {
  onPeriodicRun(): Promise<unknown>;
  /** Also called for a geofence that already contains the device at registration or app start. */
  onGeofenceEntry(leafId: string): Promise<unknown>;
}

interface GeofenceEvent {
  eventType: GeofencingEventType;
  region: LocationRegion;
}

/** Call this at the entry point's module scope: a background launch mounts no component. */
export function registerBackgroundTasks(logger: Logger, handlers: BackgroundTaskHandlers): void {
  defineTask(PERIODIC_TASK_NAME, async () => {
    await handlers.onPeriodicRun();
    return BackgroundTaskResult.Success;
  });

  defineTask<GeofenceEvent>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    if (error) return logger.logError('monitorGeofences', error);
    if (data.eventType !== GeofencingEventType.Enter) return;
    if (data.region.identifier !== undefined)
      await handlers.onGeofenceEntry(data.region.identifier);
  });

  void logger.logRejection(
    'registerPeriodicTask',
    registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  );
}
