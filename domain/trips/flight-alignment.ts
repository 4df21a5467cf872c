import type { LeafOfKind } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import {
  countDaysBetween,
  getLocalTimeMs,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';

type Trip = LeafOfKind<'trip'>;
type DateFieldName = 'departAt' | 'boardingAt' | 'arriveAt';

const NIGHT_END_TIME = '06:00';

/** True when the screenshot printed no date, so any date was assumed from its capture time. */
export function isUndatedNotice({ dueAt, capturedAt, fields, uncertainFields }: Trip): boolean {
  if (dueAt === null) return true;
  const isOnlyDayUncertain = uncertainFields.some(
    ({ fieldName, alternatives }) =>
      fieldName === 'departAt' &&
      (alternatives as DateValue[]).every(({ time }) => time === fields.departAt?.time),
  );
  return isOnlyDayUncertain && Math.abs(dueAt - capturedAt) <= DAY_MS;
}

function mapUneditedDates(
  leaf: Trip,
  fieldNames: DateFieldName[],
  mapValue: (value: DateValue) => DateValue,
): Trip {
  const fields = { ...leaf.fields };
  for (const name of fieldNames) {
    if (fields[name] !== null && !leaf.editedFields.includes(name)) {
      fields[name] = mapValue(fields[name]);
    }
  }
  return { ...leaf, fields };
}

// Without an airport, extraction assumes the phone's zone. The other screenshot may have the real one.
function alignTimeZone(leaf: Trip, other: Trip): Trip {
  const hasOrigin = ({ fields }: Trip): boolean => !!(fields.originCode ?? fields.originName);
  const timeZone = (other.fields.departAt ?? other.fields.boardingAt)?.timeZone;
  if (hasOrigin(leaf) || !hasOrigin(other) || timeZone === undefined) return leaf;
  return mapUneditedDates(leaf, ['departAt', 'boardingAt'], (value) => ({ ...value, timeZone }));
}

/** Returns the number of days that moves `start` nearest to `otherStart`. */
function computeDayOffset(start: DateValue, otherStart: DateValue): number {
  return start.time === null || otherStart.time === null
    ? countDaysBetween(start.date, otherStart.date)
    : Math.round((getLocalTimeMs(otherStart) - getLocalTimeMs(start)) / DAY_MS);
}

// An airline prints a time that is delayed past midnight under the scheduled date.
function isDelayedPastMidnight({ dueAt, capturedAt, fields }: Trip, other: Trip): boolean {
  const time = fields.departAt?.time;
  if (dueAt === null || !time || time >= NIGHT_END_TIME) return false;
  return capturedAt > dueAt && capturedAt > other.capturedAt;
}

function alignDate(leaf: Trip, other: Trip): Trip {
  const [start, otherStart] = [getLeafPeriod(leaf)?.start, getLeafPeriod(other)?.start];
  if (start === undefined || otherStart === undefined || isUndatedNotice(other)) return leaf;
  const dayOffset = computeDayOffset(start, otherStart);
  const isDelayNotice = dayOffset === 1 && isDelayedPastMidnight(leaf, other);
  if (!isUndatedNotice(leaf) && !isDelayNotice) return leaf;
  return {
    ...mapUneditedDates(leaf, ['departAt', 'boardingAt', 'arriveAt'], (value) =>
      shiftDate(value, dayOffset),
    ),
    uncertainFields: leaf.uncertainFields.filter(({ fieldName }) => fieldName !== 'departAt'),
  };
}

/** Corrects the zone and date that extraction assumed, from `other`, a leaf of the same flight. */
export function alignFlight(leaf: Trip, other: Trip): Trip {
  return alignTimeZone(alignDate(leaf, other), other);
}
