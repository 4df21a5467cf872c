import { createEmitter } from '@/dev/fakes/emitter';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import {
  createFakeDirectoryWatcher,
  type FakeDirectoryWatcher,
} from '@/dev/fakes/system/fake-directory-watcher';
import type { AppIcon } from '@/domain/settings';
import type { SearchEntry } from '@/domain/system/search-entries';
import type { TicketContent } from '@/domain/system/ticket-content';
import type { RecipeReport, WatchSnapshot } from '@/domain/system/watch-snapshot';
import type { WidgetEntry } from '@/domain/system/widget-timeline';
import type {
  AppIconSwitcher,
  ImportTrigger,
  SystemSearch,
  SystemServices,
  TicketActivity,
  TicketWidget,
  WatchConnection,
} from '@/services/system/system-services';

interface FakeImportTrigger extends ImportTrigger {
  isVisible: boolean;
}

/** Has the surfaces of every platform. Each records the last value that it was given. */
export interface FakeSystem extends SystemServices {
  appIcon: AppIconSwitcher & { icon: AppIcon };
  directoryWatcher: FakeDirectoryWatcher;
  launcherShortcut: FakeImportTrigger;
  mascotActivity: FakeImportTrigger;
  search: SystemSearch & { entries: SearchEntry[] };
  ticketActivity: TicketActivity & { tickets: TicketContent[] };
  ticketWidget: TicketWidget & { entries: WidgetEntry[] };
  watch: WatchConnection & {
    snapshot: WatchSnapshot | null;
    sendReport(report: RecipeReport): void;
  };
}

function createFakeImportTrigger(): FakeImportTrigger {
  const trigger: FakeImportTrigger = {
    isVisible: false,
    async setVisible(isVisible) {
      trigger.isVisible = isVisible;
    },
  };
  return trigger;
}

export function createFakeSystem(fileStore: FakeFileStore): FakeSystem {
  const reports = createEmitter<RecipeReport>();
  const system: FakeSystem = {
    appIcon: {
      icon: 'default',
      getIcon: () => system.appIcon.icon,
      async setIcon(icon) {
        system.appIcon.icon = icon;
      },
    },
    directoryWatcher: createFakeDirectoryWatcher(fileStore),
    launcherShortcut: createFakeImportTrigger(),
    mascotActivity: createFakeImportTrigger(),
    search: {
      entries: [],
      async setEntries(entries) {
        system.search.entries = entries;
      },
    },
    ticketActivity: {
      tickets: [],
      async setTickets(tickets) {
        system.ticketActivity.tickets = tickets;
      },
    },
    ticketWidget: {
      entries: [],
      async setTimeline(entries) {
        system.ticketWidget.entries = entries;
      },
    },
    watch: {
      snapshot: null,
      async sendSnapshot(snapshot) {
        system.watch.snapshot = snapshot;
      },
      addReportListener: reports.addListener,
      sendReport: reports.emitEvent,
    },
    hasAppIntents: true,
    hasHardwareTriggers: true,
  };
  return system;
}
