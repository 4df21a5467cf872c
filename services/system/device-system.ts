import type { ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';
import { createLauncherShortcuts } from '@/services/system/launcher-shortcuts';
import { createShareSource } from '@/services/system/share-source';
import type { SystemServices } from '@/services/system/system-services';
import { createTicketNotification } from '@/services/system/ticket-notification';

/** The Android surfaces. iOS resolves device-system.ios.ts instead. */
export function createDeviceSystem(_logger: Logger): SystemServices {
  return {
    ...createLauncherShortcuts(),
    // Switching icons disables MainActivity, which receives links, shares and shortcuts.
    appIcon: null,
    directoryWatcher: null,
    mascotActivity: null,
    ticketActivity: createTicketNotification(),
    ticketWidget: null,
    watch: null,
    hasAppIntents: false,
    hasHardwareTriggers: false,
  };
}

export function createSystemRequestSources(logger: Logger): ExternalRequestSource[] {
  return [createShareSource(logger)];
}
