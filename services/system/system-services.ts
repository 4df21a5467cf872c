import type { AppIcon, WatchedDirectory } from '@/domain/settings';
import type { SearchEntry } from '@/domain/system/search-entries';
import type { TicketContent } from '@/domain/system/ticket-content';
import type { RecipeReport, WatchSnapshot } from '@/domain/system/watch-snapshot';
import type { WidgetEntry } from '@/domain/system/widget-timeline';

/** Live Activities on iOS, ongoing notifications on Android. */
export interface TicketActivity {
  /** Replaces the displayed set. An empty array ends them all. */
  setTickets(tickets: TicketContent[]): Promise<void>;
}

export interface TicketWidget {
  setTimeline(entries: WidgetEntry[]): Promise<void>;
}

/** A control outside the app that opens the import link. */
export interface ImportTrigger {
  setVisible(isVisible: boolean): Promise<void>;
}

export interface SystemSearch {
  /** Replaces the indexed set. */
  setEntries(entries: SearchEntry[]): Promise<void>;
}

export interface AppIconSwitcher {
  getIcon(): AppIcon;
  /** Works only while the app is active. The system shows an alert. */
  setIcon(icon: AppIcon): Promise<void>;
}

export interface WatchConnection {
  sendSnapshot(snapshot: WatchSnapshot): Promise<void>;
  /** May deliver a report more than once in one process. */
  addReportListener(listener: (report: RecipeReport) => void): () => void;
}

export interface DirectoryFile {
  uri: string;
  name: string;
  size: number;
  modifiedAt: number;
}

export interface DirectoryWatcher {
  /** Returns null when the picker is cancelled. */
  pickDirectory(): Promise<Pick<WatchedDirectory, 'name' | 'bookmark'> | null>;
  /** Not recursive. Rejects when the directory is gone or access to it was revoked. */
  listFiles(bookmark: string): Promise<DirectoryFile[]>;
  /** Selects the directory that listeners observe. A new `bookmark` counts as a change. */
  setDirectory(bookmark: string | null): Promise<void>;
  /** Reports added, removed and renamed files, but not writes to an existing file. */
  addChangeListener(listener: () => void): () => void;
}

/** The surfaces outside the app. A member is null when the device lacks that surface. */
export interface SystemServices {
  appIcon: AppIconSwitcher | null;
  directoryWatcher: DirectoryWatcher | null;
  /** The item in the app icon's long-press menu on Android. */
  launcherShortcut: ImportTrigger | null;
  mascotActivity: ImportTrigger | null;
  search: SystemSearch | null;
  ticketActivity: TicketActivity | null;
  ticketWidget: TicketWidget | null;
  watch: WatchConnection | null;
  /** True where Siri and the Shortcuts app can run the app's intents. */
  hasAppIntents: boolean;
  /** True where Back Tap or the Action button can run a shortcut. */
  hasHardwareTriggers: boolean;
}
