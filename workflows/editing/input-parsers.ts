import { formatFlightNumber } from '@/extraction/extractors/trip/parsers/flight-number-parser';

// The host admits no user name and only a numeric port, which excludes "mailto:" and "javascript:".
const WEB_LINK = /^(https?:\/\/)?((?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+(?::\d+)?)([/?#]\S*)?$/iu;
const FLIGHT_NUMBER = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])[\s-]*(\d{1,4})$/;
const THREE_LETTER_CODE = /^[a-z]{3}$/i;
const MINUTES = /^\d{1,4}$/;

/** Accepts an http or https link. A bare host becomes an https link. */
export function parseLinkInput(text: string): string | null {
  const match = WEB_LINK.exec(text);
  if (match === null) return null;
  const [, scheme = 'https://', host, path = ''] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}

export function parseFlightNumberInput(text: string): string | null {
  const match = FLIGHT_NUMBER.exec(text.toUpperCase());
  return match && formatFlightNumber(match[1], match[2]);
}

/** Accepts an airport or currency code. */
export function parseCodeInput(text: string): string | null {
  return THREE_LETTER_CODE.test(text) ? text.toUpperCase() : null;
}

export function parseMinutesInput(text: string): number | null {
  return MINUTES.test(text) ? Number(text) : null;
}
