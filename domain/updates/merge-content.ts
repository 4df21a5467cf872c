import type { LeafContent, UncertainField } from '@/domain/leaves/draft';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import {
  countDaysBetween,
  getLocalTimeMs,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { isSameName, isShorterForm } from '@/domain/updates/names';
import {
  getDateFieldName,
  getFieldValue,
  setFieldValues,
  setPlanDate,
} from '@/domain/updates/plan-fields';
import type { Revision } from '@/domain/updates/revision';

/** Two screenshots of one plan differ in these only by their wording, so only a fuller one counts. */
const FIXED_NAME_FIELDS = ['originName', 'destinationName', 'providerName', 'passengerName'];
const LOCATION_FIELDS = ['venue', 'address'];
/** A draft that has one of these took its zone from it, and not from the phone. */
const ZONE_SOURCE_FIELDS = ['originCode', 'originName', 'address'];
const NIGHT_END_TIME = '06:00';

function findUncertainty(content: LeafContent, name: string | null): UncertainField | undefined {
  return content.uncertainFields.find(({ fieldName }) => fieldName === name);
}

/** True when the screenshot printed no date, so extraction assumed the day of the capture. */
export function isDateAssumed({ content, statedAt }: Revision): boolean {
  const start = getLeafPeriod(content)?.start;
  if (start === undefined) return true;
  const uncertainty = content.kind === 'trip' ? findUncertainty(content, 'departAt') : undefined;
  const departure = getFieldValue(content, 'departAt') as DateValue | null;
  return (
    uncertainty !== undefined &&
    (uncertainty.alternatives as DateValue[]).every(({ time }) => time === departure?.time) &&
    Math.abs(getStartTimestamp(start) - statedAt) <= DAY_MS
  );
}

/** A new location drops the pin of the old one, and a new venue drops its address too. */
export function setPlanText(content: LeafContent, fieldName: string, value: string): LeafContent {
  const previous = getFieldValue(content, fieldName) as string | null;
  if (!(fieldName in content.fields)) return content;
  if (previous === null) return setFieldValues(content, { [fieldName]: value });
  const isLocation = LOCATION_FIELDS.includes(fieldName);
  const isFixedName = FIXED_NAME_FIELDS.includes(fieldName);
  if ((isLocation || isFixedName) && isShorterForm(value, previous)) return content;
  if (isFixedName && !isSameName(value, previous)) return content;
  const hasMoved = content.kind === 'event' && isLocation && !isSameName(value, previous);
  const staleValues = hasMoved && { address: null, coordinates: null };
  return setFieldValues(content, { ...staleValues, [fieldName]: value });
}

/** Returns the number of days by which the dates of `revision` were misread, judging by `content`. */
function computeDayOffset(content: LeafContent, revision: Revision): number {
  const [start, printed] = [content, revision.content].map((plan) => getLeafPeriod(plan)?.start);
  if (start === undefined || printed === undefined || content.kind !== 'trip') return 0;
  if (start.time === null || printed.time === null) {
    return isDateAssumed(revision) ? countDaysBetween(printed.date, start.date) : 0;
  }
  // An airline prints a time that is delayed past midnight under the scheduled date.
  const isPastMidnight =
    printed.date === start.date &&
    printed.time < NIGHT_END_TIME &&
    getStartTimestamp(printed) < revision.statedAt;
  if (!isPastMidnight && !isDateAssumed(revision)) return 0;
  return Math.round((getLocalTimeMs(start) - getLocalTimeMs(printed)) / DAY_MS);
}

function mergeDate(
  content: LeafContent,
  source: LeafContent,
  fieldName: string,
  dayOffset: number,
): LeafContent {
  const value = shiftDate(getFieldValue(source, fieldName) as DateValue, dayOffset);
  const previous = getFieldValue(content, fieldName) as DateValue | null;
  if (previous === null) return setPlanDate(content, fieldName, value);
  const candidates = [value, ...(findUncertainty(source, fieldName)?.alternatives ?? [])];
  const isRepeated = (candidates as DateValue[]).some((candidate) =>
    candidate.time === null
      ? candidate.date === previous.date
      : previous.time !== null && getStartTimestamp(candidate) === getStartTimestamp(previous),
  );
  if (isRepeated) {
    const isConfirmed = value.time === previous.time && !findUncertainty(source, fieldName);
    return isConfirmed ? setFieldValues(content, { [fieldName]: previous }) : content;
  }
  const hasBetterZone = ZONE_SOURCE_FIELDS.some(
    (name) => getFieldValue(source, name) !== null && getFieldValue(content, name) === null,
  );
  // A timetable and a hotel's hours hold on another day, while an event's time may not.
  const time = value.time ?? (content.kind === 'trip' ? previous.time : null);
  return setPlanDate(
    content,
    fieldName,
    hasBetterZone ? value : { ...previous, date: value.date, time },
  );
}

function isBlank(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : !value;
}

/** Applies a newer screenshot's values of `fieldNames`. Blanks and shorter forms erase nothing. */
export function mergeContent(
  content: LeafContent,
  revision: Revision,
  fieldNames: readonly string[],
): LeafContent {
  const source = revision.content;
  if (source.kind !== content.kind) return content;
  const dayOffset = computeDayOffset(content, revision);
  // The start comes first, because it moves the other dates.
  const dateNames = (['start', 'boarding', 'end'] as const).flatMap(
    (role) => getDateFieldName(content, role) ?? [],
  );

  function mergeField(current: LeafContent, name: string): LeafContent {
    const value = getFieldValue(source, name);
    if (dateNames.includes(name)) return mergeDate(current, source, name, dayOffset);
    if (typeof value !== 'string') return setFieldValues(current, { [name]: value });
    const isUncertain = findUncertainty(source, name) && getFieldValue(current, name) !== null;
    return isUncertain ? current : setPlanText(current, name, value);
  }

  const hasKnownDay = isDateAssumed(revision) && getLeafPeriod(content) !== null;
  return [...new Set([...dateNames, ...Object.keys(source.fields)])]
    .filter((name) => name !== 'mode' && fieldNames.includes(name))
    .filter((name) => !isBlank(getFieldValue(source, name)))
    .reduce((current, name) => {
      const merged = mergeField(current, name);
      const uncertainty = findUncertainty(source, name);
      if (merged === current || uncertainty === undefined || hasKnownDay) return merged;
      return { ...merged, uncertainFields: [...merged.uncertainFields, uncertainty] };
    }, content);
}
