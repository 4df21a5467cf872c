import {
  getAppIconName,
  setAlternateAppIcon,
  supportsAlternateIcons,
} from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { APP_ICONS } from '@/domain/settings';
import type { ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';
import { createAppIntentSource, createSpotlightSearch } from '@/services/system/app-intents';
import { createDirectoryWatcher } from '@/services/system/directory-watcher';
import {
  createMascotLiveActivity,
  createTicketLiveActivity,
} from '@/services/system/live-activities';
import { createShareSource } from '@/services/system/share-source';
import type { AppIconSwitcher, SystemServices } from '@/services/system/system-services';
import { createTicketWidget } from '@/services/system/ticket-widget';
import { createWatchConnection } from '@/services/system/watch-connection';

const MIN_SPOTLIGHT_IOS_VERSION = 18;

const appIcon: AppIconSwitcher = {
  getIcon() {
    const iconName = getAppIconName();
    return APP_ICONS.find((icon) => icon === iconName) ?? 'default';
  },
  async setIcon(icon) {
    await setAlternateAppIcon(icon === 'default' ? null : icon);
  },
};

export function createDeviceSystem(logger: Logger): SystemServices {
  // A Mac runs the iPad app and reports itself as one.
  const isTablet = Platform.OS === 'ios' && Platform.isPad;
  const iosVersion = Number.parseInt(String(Platform.Version), 10);
  return {
    appIcon: supportsAlternateIcons ? appIcon : null,
    directoryWatcher: isTablet ? createDirectoryWatcher() : null,
    launcherShortcut: null,
    mascotActivity: isTablet ? null : createMascotLiveActivity(),
    search: iosVersion >= MIN_SPOTLIGHT_IOS_VERSION ? createSpotlightSearch() : null,
    ticketActivity: isTablet ? null : createTicketLiveActivity(),
    ticketWidget: createTicketWidget(),
    watch: isTablet ? null : createWatchConnection(logger),
    hasAppIntents: true,
    hasHardwareTriggers: !isTablet,
  };
}

export function createSystemRequestSources(logger: Logger): ExternalRequestSource[] {
  return [createAppIntentSource(logger), createShareSource(logger)];
}
