export const REMINDER_TYPES = [
  'before',
  'leave',
  'ticket',
  'codeExpiry',
  'priceDrop',
  'nearby',
  'cleanup',
  'weeklyChallenge',
] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** One local notification. */
export interface Reminder {
  /** Stable across plans, so that scheduling it again replaces it. */
  id: string;
  type: ReminderType;
  leafId: string | null;
  fireAt: number;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}
