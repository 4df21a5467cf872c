import { DAY_MS } from '@/domain/duration';
import type { LeafOfKind } from '@/domain/leaf';
import { getLeafPeriod } from '@/domain/leaf-period';
import { delayTrip } from '@/domain/trip-delay';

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
