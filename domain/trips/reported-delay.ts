import type { LeafOfKind } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { DAY_MS } from '@/domain/time/duration';
import { delayTrip } from '@/domain/trips/trip-delay';

/** A long delay outlasts the scheduled arrival, which has archived the leaf by then. */
const REPORT_WINDOW_MS = DAY_MS;

export function canReportDelay(leaf: LeafOfKind<'trip'>, now: number): boolean {
  const { fields, archiveAt, archiveReason } = leaf;
  if (fields.mode === 'stay' || !getLeafPeriod(leaf)?.start.time) return false;
  return archiveReason === 'tripEnded' && archiveAt !== null && now < archiveAt + REPORT_WINDOW_MS;
}

/** Ranks as a screenshot taken at `now`, not as an edit, so a later screenshot replaces it. */
export function applyReportedDelay(
  leaf: LeafOfKind<'trip'>,
  delayMs: number,
  now: number,
): LeafOfKind<'trip'> {
  return {
    ...leaf,
    fields: delayTrip(leaf.fields, delayMs),
    fieldCapturedAt: { ...leaf.fieldCapturedAt, departAt: now, boardingAt: now, arriveAt: now },
  };
}
