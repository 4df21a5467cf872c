import { isCalendarEntryOutdated } from '@/domain/leaves/calendar-entry';
import type { Leaf, LeafSchedule } from '@/domain/leaves/leaf';
import { isUpgradeRequired, type TierContext } from '@/domain/leaves/leaf-access';
import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getEventEndAt, getLeafPeriod, type LeafPeriod } from '@/domain/leaves/leaf-period';
import { resolveOccurrence } from '@/domain/leaves/lifecycle';
import { isOnlineEvent } from '@/domain/leaves/online-event';
import {
  getRecurrence,
  listUpcomingOccurrences,
  type Recurrence,
} from '@/domain/leaves/recurrence';
import { getStartTimestamp } from '@/domain/time/date-value';

export const REDACTED_TITLE = 'Private leaf';

type UnredactedKey =
  | 'id'
  | 'kind'
  | 'branchId'
  | 'tripGroupId'
  | 'capturedAt'
  | 'importedAt'
  | 'lastImportedAt'
  | 'lastOpenedAt'
  | 'customReminderAt'
  | 'isAutoArchiveDisabled'
  | 'similarLeafIds'
  | 'ticketOpenedAt'
  | 'isSensitive';

/**
 * What lists, notifications and system surfaces may know about a leaf. For a weekly event, `dueAt`,
 * `period` and the dates in `details` are those of the current occurrence.
 */
export interface LeafSummary extends LeafSchedule, Pick<Leaf, UnredactedKey> {
  title: string;
  period: LeafPeriod | null;
  recurrence: Recurrence | null;
  isAddedToCalendar: boolean;
  hasOutdatedCalendarEntry: boolean;
  /** Never redacted, so that a sensitive online event has no leave reminder. */
  isOnline: boolean;
  /** Never redacted, so that the leave reminder of a sensitive event is on time. */
  travelMinutes: number | null;
  /** Null for a sensitive leaf. Shown blurred when `isUpgradeRequired`. */
  thumbnailPath: string | null;
  /** Null for a sensitive leaf and when `isUpgradeRequired`. */
  details: LeafDetails | null;
  isUpgradeRequired: boolean;
  /** True for an uncertain field, a failed recognition, a similar leaf or an outdated calendar entry. */
  hasUncertainFields: boolean;
  /** True for a plain note with `isReviewed` false. Home shows only the count of these. */
  isUnreviewedNote: boolean;
}

export function getRedactedTitle({ isSensitive, visibleLabel, title }: Leaf): string {
  return isSensitive ? (visibleLabel ?? REDACTED_TITLE) : title;
}

export function redactLeaf(storedLeaf: Leaf, tier: TierContext): LeafSummary {
  const leaf = resolveOccurrence(storedLeaf, tier.now);
  const { kind, fields, isSensitive } = leaf;
  const isFreeAccessExpired = isUpgradeRequired(leaf, tier);
  const hasOutdatedCalendarEntry = isCalendarEntryOutdated(storedLeaf);
  const hasUncertainFields =
    hasOutdatedCalendarEntry ||
    leaf.uncertainFields.length + leaf.similarLeafIds.length + leaf.recognitionFailureCount > 0;
  const isUndatedNote = kind === 'note' && fields.deadline === null;
  return {
    id: leaf.id,
    kind,
    branchId: leaf.branchId,
    tripGroupId: leaf.tripGroupId,
    capturedAt: leaf.capturedAt,
    importedAt: leaf.importedAt,
    lastImportedAt: leaf.lastImportedAt,
    lastOpenedAt: leaf.lastOpenedAt,
    customReminderAt: leaf.customReminderAt,
    isAutoArchiveDisabled: leaf.isAutoArchiveDisabled,
    similarLeafIds: leaf.similarLeafIds,
    ticketOpenedAt: leaf.ticketOpenedAt,
    dueAt: leaf.dueAt,
    archiveAt: leaf.archiveAt,
    archiveReason: leaf.archiveReason,
    isSensitive,
    title: getRedactedTitle(leaf),
    period: getLeafPeriod(leaf),
    recurrence: getRecurrence(storedLeaf),
    isAddedToCalendar: leaf.dueAt !== null && leaf.calendarEntryStartAt !== null,
    hasOutdatedCalendarEntry,
    isOnline: kind === 'event' && isOnlineEvent(fields),
    travelMinutes: kind === 'event' ? fields.travelMinutes : null,
    thumbnailPath: isSensitive ? null : leaf.thumbnailPath,
    details: isSensitive || isFreeAccessExpired ? null : ({ kind, fields } as LeafDetails),
    isUpgradeRequired: isFreeAccessExpired,
    hasUncertainFields,
    isUnreviewedNote: !leaf.isReviewed && isUndatedNote && !isSensitive && !hasUncertainFields,
  };
}

/** Lets a screen that was granted the whole leaf call functions that take a summary. */
export function createUnredactedSummary(leaf: Leaf, now: number): LeafSummary {
  return redactLeaf({ ...leaf, isSensitive: false }, { now, isPro: true });
}

/**
 * Returns a summary with the `period`, `dueAt` and `archiveAt` of each of the next `maxCount`
 * occurrences of a weekly event, and `[leaf]` for any other leaf.
 */
export function expandOccurrences(leaf: LeafSummary, now: number, maxCount: number): LeafSummary[] {
  if (leaf.recurrence === null || leaf.dueAt === null) return [leaf];
  return listUpcomingOccurrences(leaf.recurrence, now, maxCount).map((period) => ({
    ...leaf,
    period,
    dueAt: getStartTimestamp(period.start),
    archiveAt: getEventEndAt(period),
  }));
}
