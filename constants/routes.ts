import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LeafFilterName } from '@/domain/leaves/leaf-filters';
import type { NotificationAction } from '@/domain/reminders/reminder';

/** Selects the paywall's headline. */
export type ProFeature =
  | 'leafAccess'
  | 'archive'
  | 'question'
  | 'tree'
  | 'autoImport'
  | 'reminders'
  | 'tickets'
  | 'tripGroups'
  | 'priceWatch'
  | 'quickAccess'
  | 'cookMode'
  | 'leafActions'
  | 'cleanup'
  | 'weeklyChallenge'
  | 'biometricLock'
  | 'shortcuts'
  | 'appearance';

export type TabParamList = {
  Home: undefined;
  Archive: undefined;
  Question: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Leaf: {
    leafId: string;
    notificationAction?: NotificationAction;
    /** Offers the legs or dates of that screenshot of the leaf that have no leaf of their own. */
    draftOffer?: { contentHash: string | null };
  };
  EditLeaf: { leafId: string };
  Image: { leafId: string; screenshotIndex: number };
  Ticket: { leafId: string };
  CookMode: { leafId: string };
  PinPlacement: { leafId: string };
  TripGroup: { tripGroupId: string };
  Branch: { branchId: string };
  Branches: undefined;
  NewScreenshots: undefined;
  BulkImport: undefined;
  UnreviewedLeaves: undefined;
  /** `leafIds` narrows the filter to those leaves. */
  FilteredLeaves: { filterName: Exclude<LeafFilterName, 'unreviewed'>; leafIds?: string[] };
  QuickAccess: undefined;
  Cleanup: undefined;
  PhotoCleanup: undefined;
  WeeklyChallenge: undefined;
  Paywall: { feature?: ProFeature } | undefined;
  Reminders: undefined;
  Appearance: undefined;
  Shortcuts: undefined;
  Backup: undefined;
  PrivacyPolicy: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
