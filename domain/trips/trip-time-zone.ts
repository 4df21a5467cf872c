import type { Draft } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { hasForeignOffset } from '@/domain/time/date-format';
import { getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { OPEN_TRIP_DAYS } from '@/domain/trips/trip-group-fit';
import { isJourney } from '@/domain/trips/trip-mode';
import { getDateFieldName, getFieldValue, getPlanDate } from '@/domain/updates/plan-fields';

/** Returns when a trip must start to affect the zone of `draft`, or null when none can. */
export function getZoneSearchInterval(
  draft: Draft,
  phoneTimeZone: string,
): { startAt: number; endAt: number } | null {
  const start = getPlanDate(draft, 'start');
  const hasAirport = getFieldValue(draft, 'originCode') !== null;
  if (!start?.time || start.timeZone !== phoneTimeZone || hasAirport || draft.notice) return null;
  const endAt = getStartTimestamp(start) - 1;
  return { startAt: endAt - OPEN_TRIP_DAYS * DAY_MS, endAt };
}

/** A journey leaves the user at its destination. A stay or car hire locates them only until it ends. */
function getUserTimeZone(lastTrip: Leaf | null, date: string): string | null {
  if (lastTrip?.kind !== 'trip' || lastTrip.fields.arriveAt === null) return null;
  const { arriveAt } = lastTrip.fields;
  return isJourney(lastTrip.fields) || date <= arriveAt.date ? arriveAt.timeZone : null;
}

/** Offers the start in the zone where `lastTrip` puts the user on that day. */
export function flagTripTimeZone(draft: Draft, lastTrip: Leaf | null): Draft {
  const [fieldName, start] = [getDateFieldName(draft, 'start'), getPlanDate(draft, 'start')];
  const timeZone = start && getUserTimeZone(lastTrip, start.date);
  if (!timeZone || !fieldName || !start || !hasForeignOffset(start, timeZone)) return draft;

  const alternative = { ...start, timeZone };
  const earlier = draft.uncertainFields.find((field) => field.fieldName === fieldName);
  const alternatives = [alternative, ...(earlier?.alternatives ?? [])];
  return {
    ...draft,
    uncertainFields: [
      ...draft.uncertainFields.filter((field) => field !== earlier),
      { fieldName, sourceText: earlier?.sourceText ?? null, alternatives },
    ],
    suggestions: {
      ...draft.suggestions,
      [fieldName]: [alternative, ...(draft.suggestions[fieldName] ?? []).slice(0, 2)],
    },
  };
}
