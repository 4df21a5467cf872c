import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { isSameLocalTime } from '@/domain/updates/apply-notice';
import { compareReferences, type ParsedLeaf } from '@/domain/updates/matching/match';
import {
  compareIdentifier,
  compareRoutes,
  hasEndedBefore,
  type NoticeSource,
} from '@/domain/updates/matching/notice-evidence';
import { compareEndpoints } from '@/domain/updates/matching/plan-match';

const MAX_REBOOKING_DISTANCE_MS = 3 * DAY_MS;

/** True when the notice of `source` rebooks the traveller from `plan` to another service. */
export function isRebookedFrom(source: NoticeSource, plan: ParsedLeaf): boolean {
  const { leaf, notice, revision } = source;
  const { content, statedAt } = revision;
  if (!notice.isRestatement || plan.kind !== 'trip' || content.kind !== 'trip') return false;
  if (compareIdentifier(notice.identifier, plan) >= 0) return false;
  if (plan.dueAt === null || hasEndedBefore(plan, statedAt)) return false;

  const start = getLeafPeriod(content)?.start ?? null;
  const reference = compareReferences(leaf, plan);
  const distanceMs = Math.abs((start ? getStartTimestamp(start) : statedAt) - plan.dueAt);
  const isNear = distanceMs < MAX_REBOOKING_DISTANCE_MS;
  if (compareIdentifier(notice.replacedIdentifier, plan) > 0) return reference > 0 || isNear;

  // The same time under another number is a codeshare.
  if (statedAt < plan.capturedAt || isSameLocalTime(start, plan.fields.departAt)) return false;
  const sharedEndpoints = (['origin', 'destination'] as const).filter(
    (side) => compareEndpoints(plan.fields, content.fields, side) > 0,
  );
  const isOnRoute = sharedEndpoints.length > 0 || compareRoutes(source, plan) > 0;
  if (reference > 0) return isNear ? isOnRoute : sharedEndpoints.length === 2;
  const isSameAirline = notice.identifier?.slice(0, 2) === plan.fields.flightNumber?.slice(0, 2);
  const hasCancellation = notice.changes.some(({ type }) => type === 'cancellation');
  return reference === 0 && isNear && isOnRoute && isSameAirline && hasCancellation;
}
