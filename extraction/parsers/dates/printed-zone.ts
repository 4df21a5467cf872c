import { MINUTE_MS } from '@/domain/time/duration';
import { getUtcOffsetMs, isValidTimeZone } from '@/domain/time/time-zone';
import { ZONES_BY_NAMES } from '@/extraction/lexicon/date-words';

const UTC_OFFSET = /^([+-])(\d\d??)(?::?(\d\d))?$/;
/** No Etc zone has their offsets, which are not whole hours. */
const FRACTIONAL_ZONES = [
  'Asia/Kolkata',
  'Australia/Adelaide',
  'Australia/Darwin',
  'Asia/Kathmandu',
];

/** Returns the IANA zone of a lower-case name such as "pt", or of an offset such as "+5:30" on `date`. */
export function resolvePrintedZone(name: string, date: string, phoneZone: string): string | null {
  const [, sign, hours, minutes = '0'] = UTC_OFFSET.exec(name) ?? [];
  if (sign === undefined) {
    const [, zones] =
      Object.entries(ZONES_BY_NAMES).find(([names]) => names.split(', ').includes(name)) ?? [];
    return zones?.includes(phoneZone) ? phoneZone : (zones?.[0] ?? null);
  }
  const offsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
  // The sign of an Etc zone is the reverse of its offset's.
  const fixedZone = `Etc/GMT${offsetMinutes > 0 ? '-' : '+'}${Math.abs(offsetMinutes) / 60}`;
  const hasOffset = (zone: string): boolean =>
    isValidTimeZone(zone) &&
    getUtcOffsetMs(Date.parse(`${date}T12:00Z`), zone) === offsetMinutes * MINUTE_MS;
  return [phoneZone, fixedZone, ...FRACTIONAL_ZONES].find(hasOffset) ?? null;
}
