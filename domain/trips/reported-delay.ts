import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { DAY_MS } from '@/domain/time/duration';
import { delayTrip } from '@/domain/trips/trip-delay';
import { isJourney } from '@/domain/trips/trip-mode';
import { recordEdit } from '@/domain/updates/apply-update';
import { createNotice } from '@/domain/updates/notice';

/** A long delay outlasts the scheduled arrival, which has archived the leaf by then. */
const REPORT_WINDOW_MS = DAY_MS;

export function canReportDelay(leaf: LeafOfKind<'trip'>, now: number): boolean {
  const { fields, archiveAt, archiveReason } = leaf;
  if (!isJourney(fields) || !getLeafPeriod(leaf)?.start.time) return false;
  return archiveReason === 'tripEnded' && archiveAt !== null && now < archiveAt + REPORT_WINDOW_MS;
}

/** A later notice of "2 hours" still counts from the schedule, not from the reported times. */
export function applyReportedDelay(leaf: LeafOfKind<'trip'>, delayMs: number, now: number): Leaf {
  const delayedLeaf = { ...leaf, fields: delayTrip(leaf.fields, delayMs) };
  return recordEdit(leaf, delayedLeaf, now, createNotice({ isDelay: true }));
}
