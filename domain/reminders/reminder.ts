export const REMINDER_TYPES = [
  'before',
  'leave',
  'ticket',
  'codeExpiry',
  'deadline',
  'custom',
  'priceDrop',
  'nearby',
  'cleanup',
  'weeklyChallenge',
] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** The leaf actions that a notification can offer, in order of preference. */
export const REMINDER_ACTION_TYPES = ['complete', 'maps', 'join'] as const;
type ReminderActionType = (typeof REMINDER_ACTION_TYPES)[number];

/** The identifiers of a notification's buttons. */
export const NOTIFICATION_ACTIONS = ['snooze', ...REMINDER_ACTION_TYPES] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

/** One local notification. */
export interface Reminder {
  /** Stable across plans, so that scheduling it again replaces it. */
  id: string;
  type: ReminderType;
  leafId: string | null;
  /** Identifies the state of the leaf that the text describes. See `isReminderStale`. */
  leafFingerprint?: string;
  fireAt: number;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
  /** The button beside "Snooze", which every reminder of a leaf has. */
  actionType?: ReminderActionType;
}
