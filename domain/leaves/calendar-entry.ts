import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { formatLocation } from '@/domain/leaves/maps-target';
import { getRecurrence } from '@/domain/leaves/recurrence';

/** Omits the title and notes, because an entry still has the right time and place without them. */
function serializeEntry(leaf: Leaf): string {
  return JSON.stringify([getRecurrence(leaf) ?? getLeafPeriod(leaf), formatLocation(leaf)]);
}

/** Returns the record of a calendar that matches `leaf`. It has no entry for a cancelled leaf. */
export function createCalendarRecord(
  leaf: Leaf,
): Pick<Leaf, 'calendarEntryStartAt' | 'calendarEntryJson'> {
  if (leaf.cancelledAt !== null) return { calendarEntryStartAt: null, calendarEntryJson: null };
  return { calendarEntryStartAt: leaf.dueAt, calendarEntryJson: serializeEntry(leaf) };
}

/** True when `leaf` was cancelled, or its time or place changed, after it was added to the calendar. */
export function isCalendarEntryOutdated(leaf: Leaf): boolean {
  if (leaf.calendarEntryStartAt === null || leaf.calendarEntryJson === null) return false;
  return leaf.cancelledAt !== null || leaf.calendarEntryJson !== serializeEntry(leaf);
}
