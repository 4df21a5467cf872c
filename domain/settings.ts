import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { ReminderType } from '@/domain/reminders/reminder';

export const OUTFITS = ['none', 'scarf', 'partyHat', 'sunglasses', 'chefHat'] as const;
export type Outfit = (typeof OUTFITS)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const APP_ICONS = ['default', 'autumn', 'night', 'blossom'] as const;
export type AppIcon = (typeof APP_ICONS)[number];

export type PurchaseType = 'monthly' | 'lifetime' | 'none';

export interface WatchedDirectory {
  name: string;
  /** A security-scoped bookmark, which keeps access across launches. */
  bookmark: string;
  /** Files last modified before this timestamp are not imported. */
  selectedAt: number;
}

export interface Settings {
  hasCompletedOnboarding: boolean;
  isPro: boolean;
  purchaseType: PurchaseType;
  /** When a purchase started to await approval or payment. */
  pendingPurchaseAt: number | null;
  isAutoImportEnabled: boolean;
  /** Automatic import skips the screenshots captured before this timestamp. */
  autoImportCursor: number | null;
  /** True once the ids of the screenshots from before `autoImportCursor` are in the database. */
  hasAutoImportBaseline: boolean;
  /** True when full storage stopped the last run, which may have been in the background. */
  isAutoImportOutOfStorage: boolean;
  /** Why the bulk import does not continue by itself. */
  bulkImportStopReason: 'user' | 'storageFull' | 'accessMissing' | null;
  disabledReminderTypes: ReminderType[];
  /** Reminders are planned from this, so that scheduling never waits for a location fix. */
  lastPosition: Coordinates | null;
  homeView: 'tree' | 'list';
  /** Leaves archived after this timestamp have not been announced on Home. */
  lastHomeVisitAt: number | null;
  lastCleanupAt: number | null;
  lastReviewPromptAt: number | null;
  /** Whether iOS backs the leaves up. Null until the user has answered. */
  isDeviceBackupEnabled: boolean | null;
  hasMapConsent: boolean;
  isMascotActivityEnabled: boolean;
  isSystemSearchEnabled: boolean;
  watchedDirectory: WatchedDirectory | null;
  outfit: Outfit;
  season: Season;
  appIcon: AppIcon;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  isPro: false,
  purchaseType: 'none',
  pendingPurchaseAt: null,
  isAutoImportEnabled: false,
  autoImportCursor: null,
  hasAutoImportBaseline: false,
  isAutoImportOutOfStorage: false,
  bulkImportStopReason: null,
  // Nearby reminders need background location, so the user opts in.
  disabledReminderTypes: ['nearby'],
  lastPosition: null,
  homeView: 'tree',
  lastHomeVisitAt: null,
  lastCleanupAt: null,
  lastReviewPromptAt: null,
  isDeviceBackupEnabled: null,
  hasMapConsent: false,
  isMascotActivityEnabled: false,
  isSystemSearchEnabled: true,
  watchedDirectory: null,
  outfit: 'none',
  season: 'summer',
  appIcon: 'default',
};

export function isReminderTypeEnabled(
  settings: Pick<Settings, 'isPro' | 'disabledReminderTypes'>,
  type: ReminderType,
): boolean {
  return settings.isPro && !settings.disabledReminderTypes.includes(type);
}
