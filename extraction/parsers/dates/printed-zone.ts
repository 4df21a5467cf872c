import { composePattern } from '@/domain/pattern';
import { MINUTE_MS } from '@/domain/time/duration';
import { getUtcOffsetMs, isValidTimeZone } from '@/domain/time/time-zone';

/** The phone's zone is taken when a name lists it, and otherwise the first zone. */
const ZONES_BY_NAMES: Record<string, string[]> = {
  'et est edt eastern': ['America/New_York', 'America/Toronto', 'America/Detroit'],
  'ct cst cdt central': ['America/Chicago', 'America/Winnipeg', 'Asia/Shanghai'],
  'mt mst mdt mountain': ['America/Denver', 'America/Edmonton', 'America/Phoenix'],
  'pt pst pdt pacific': ['America/Los_Angeles', 'America/Vancouver'],
  'akst akdt': ['America/Anchorage'],
  hst: ['Pacific/Honolulu'],
  utc: ['UTC'],
  gmt: ['UTC', 'Europe/London', 'Europe/Dublin'],
  'bst uk london': ['Europe/London'],
  'cet cest': ['Europe/Paris', 'Europe/Berlin', 'Europe/Madrid', 'Europe/Rome', 'Europe/Amsterdam'],
  'eet eest': ['Europe/Athens'],
  'ist india': ['Asia/Kolkata', 'Asia/Calcutta', 'Europe/Dublin', 'Asia/Jerusalem'],
  sgt: ['Asia/Singapore'],
  hkt: ['Asia/Hong_Kong'],
  jst: ['Asia/Tokyo'],
  kst: ['Asia/Seoul'],
  aest: ['Australia/Brisbane', 'Australia/Sydney', 'Australia/Melbourne', 'Australia/Hobart'],
  'aedt aet sydney melbourne': ['Australia/Sydney', 'Australia/Melbourne', 'Australia/Hobart'],
  'acst acdt': ['Australia/Adelaide', 'Australia/Darwin'],
  'awst perth': ['Australia/Perth'],
  'nzst nzdt nzt': ['Pacific/Auckland'],
};
const ZONES_BY_NAME = new Map(
  Object.entries(ZONES_BY_NAMES).flatMap(([names, zones]) =>
    names.split(' ').map((name) => [name, zones] as const),
  ),
);
/** These name a place unless "time" follows: "7pm Central Park", "8pm London". */
const PLACE_NAME = /^(?:uk|london|india|sydney|melbourne|perth)$/i;
const REGION_NAME = /^(?:eastern|central|mountain|pacific|mt)$/i;

const COUNTRIES = / [(-] ?us (?:and|&) canada/;
const OPENING = /^,? ?\(?/;
const UTC_OFFSET = composePattern`${OPENING}(?:gmt|utc) ?([+-])(\d\d?)(?::?(\d\d))?\)?`;
const ZONE_NAME = composePattern`${OPENING}([a-z]+)((?: standard| daylight)? time)?\b${COUNTRIES}?\)?`;

interface PrintedZone {
  timeZone: string;
  length: number;
}

function findZoneWithOffset(
  offsetMinutes: number,
  date: string,
  phoneZone: string,
): string | undefined {
  // The sign of an Etc zone is the reverse of its offset's.
  const fixedZone = `Etc/GMT${offsetMinutes > 0 ? '-' : '+'}${Math.abs(offsetMinutes) / 60}`;
  return [
    phoneZone,
    fixedZone,
    'Asia/Kolkata',
    'Australia/Adelaide',
    'Australia/Darwin',
    'Asia/Kathmandu',
  ].find(
    (zone) =>
      isValidTimeZone(zone) &&
      getUtcOffsetMs(Date.parse(`${date}T12:00Z`), zone) === offsetMinutes * MINUTE_MS,
  );
}

/** Parses " ET", " (Pacific Time)" or " GMT+5:30" at the start of `text`, for an event on `date`. */
export function parsePrintedZone(
  text: string,
  date: string,
  phoneZone: string,
): PrintedZone | null {
  const offsetMatch = UTC_OFFSET.exec(text);
  if (offsetMatch !== null) {
    const [{ length }, sign, hours, minutes = '0'] = offsetMatch;
    const offsetMinutes = (Number(hours) * 60 + Number(minutes)) * (sign === '-' ? -1 : 1);
    const timeZone = findZoneWithOffset(offsetMinutes, date, phoneZone);
    return timeZone === undefined ? null : { timeZone, length };
  }
  const nameMatch = ZONE_NAME.exec(text);
  const zones = nameMatch && ZONES_BY_NAME.get(nameMatch[1].toLowerCase());
  if (!nameMatch || !zones) return null;
  const [{ length }, name, timeSuffix] = nameMatch;
  const startsPlaceName =
    REGION_NAME.test(name) && /^\.? (?!on\b|at\b)[a-z]/i.test(text.slice(length));
  if (!timeSuffix && (PLACE_NAME.test(name) || startsPlaceName)) return null;
  return { timeZone: zones.includes(phoneZone) ? phoneZone : zones[0], length };
}
