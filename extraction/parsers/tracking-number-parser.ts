import { getCarrierUrl, POSTS_BY_COUNTRY } from '@/extraction/parsers/carrier-table';
import { repairDigits } from '@/extraction/parsers/digit-repair';

const MAX_VARIANT_COUNT = 64;
/** The tables list every format of these carriers, so any other number is misread or not theirs. */
export const FULLY_LISTED_CARRIERS = ['UPS', 'USPS', 'FedEx'];

type Format = [carrier: string | null, pattern: RegExp, hasCheckDigit?: (text: string) => boolean];

interface TrackingMatch {
  trackingNumber: string;
  carrier: string | null;
  /** False when the number has a carrier's shape but fails its check digit. */
  isValid: boolean;
}

function sumDigits(digits: string, weights: number[]): number {
  return [...digits].reduce(
    (sum, digit, index) => sum + +digit * weights[index % weights.length],
    0,
  );
}

/** UPU S10, the format of international post: "RR123456785GB". */
function hasS10CheckDigit(text: string): boolean {
  const remainder = sumDigits(text.slice(2, 10), [8, 6, 4, 2, 3, 5, 9, 7]) % 11;
  return Number(text[10]) === (remainder === 0 ? 5 : (11 - remainder) % 10);
}

/** A letter counts as the last digit of its position, starting from A = 2. */
function hasUpsCheckDigit(text: string): boolean {
  const digits = text.slice(2).replace(/[A-Z]/g, (letter) => `${(letter.charCodeAt(0) - 63) % 10}`);
  return (sumDigits(digits.slice(0, -1), [1, 2]) + Number(digits.at(-1))) % 10 === 0;
}

function hasGs1CheckDigit(digits: string): boolean {
  return sumDigits(digits, digits.length % 2 === 0 ? [3, 1] : [1, 3]) % 10 === 0;
}

/** A label's barcode puts 420 and a ZIP code before a number of 22 or 26 digits. */
function hasUspsCheckDigit(digits: string): boolean {
  return [-22, -26].some(
    (index) => digits.at(index) === '9' && hasGs1CheckDigit(digits.slice(index)),
  );
}

function hasFedExCheckDigit(digits: string): boolean {
  return (sumDigits(digits.slice(-12, -1), [3, 1, 7]) % 11) % 10 === Number(digits.at(-1));
}

/** Formats that identify a parcel and its carrier without any other text. */
const DISTINCTIVE_FORMATS: Format[] = [
  ['UPS', /^1Z[A-Z\d]{8}\d{8}$/, hasUpsCheckDigit],
  ['UPS', /^1Z[A-Z\d]{8,22}$/, () => false],
  ['USPS', /^9[1-5]\d{20}(?:\d{4})?$|^420\d{27}(?:\d{4})?$/, hasUspsCheckDigit],
  ['FedEx', /^96\d{20}$/, (digits) => hasGs1CheckDigit(digits.slice(-15))],
  ['FedEx', /^(?:96|1\d)\d{32}$/, hasFedExCheckDigit],
  ['DHL', /^0034\d{16}$/, hasGs1CheckDigit],
  [null, /^[A-Z]{2}\d{9}[A-WYZ][A-Z]$/, hasS10CheckDigit],
  ['Amazon', /^TB[ACM]\d{12}$/],
  ['LaserShip', /^1LS\d{12}$|^1LS\d{13}-1$|^1LSC[XY][A-Z\d]{10}$/],
  ['GOFO Express', /^GFUS\d{14}$/],
  ['Landmark Global', /^LTN\d{8,9}N1$/],
  ['Yodel', /^J?JD\d{16}$/],
  ['DHL', /^(?:JJD|JVGL)\d{10,20}$|^GM\d{16,18}$/],
  ['YunExpress', /^YT\d{16}$/],
  ['Ekart', /^FMP[CP]\d{10}$/],
  ['OnTrac', /^[CD]1\d{13}$/, (text) => hasUpsCheckDigit(`1Z${text}`)],
];

/** Formats that other identifiers share, so they count only when the text names the carrier. */
const GENERIC_FORMATS: Format[] = [
  ['FedEx', /^\d{12}$/, hasFedExCheckDigit],
  ['FedEx', /^\d{15}$|^\d{18,34}$/],
  ['DHL', /^\d{10,11}$/, (digits) => Number(digits.slice(0, -1)) % 7 === Number(digits.at(-1))],
  ['USPS', /^\d{20}$/, hasGs1CheckDigit],
  ['UPS', /^[A-Z]\d{10}$|^\d{9}$|^\d{12}$|^\d{18}$/],
  ['Canada Post', /^\d{16}$/, hasGs1CheckDigit],
  ['DPD', /^\d{14}[A-Z\d]?$/],
  ['Evri', /^[HT]\d[A-Z\d]{4}\d{10}$/],
];

/** Returns `text` first, then its spellings with look-alike letters read as digits. */
function listVariants(text: string): string[] {
  return [...text].reduce(
    (prefixes, character) => {
      const digit = prefixes.length < MAX_VARIANT_COUNT ? repairDigits(character) : character;
      return [...new Set([character, digit])].flatMap((end) =>
        prefixes.map((start) => start + end),
      );
    },
    [''],
  );
}

export function normalizeTrackingNumber(text: string): string {
  // Among capitals, "l" is a misread "I".
  return text
    .replace(/[\s()]|^awb(?=\d)/gi, '')
    .replace(/l(?=[A-Z])/g, 'I')
    .toUpperCase();
}

/** Matches `text` against the distinctive formats and those of `carriers`. */
export function parseTrackingNumber(text: string, carriers: string[]): TrackingMatch | null {
  const namedFormats = GENERIC_FORMATS.filter(([carrier]) => carriers.includes(carrier ?? ''));
  const printedNumber = normalizeTrackingNumber(text).replace(/-(?!1$)/g, '');
  const matches = listVariants(printedNumber).flatMap((trackingNumber) =>
    [...namedFormats, ...DISTINCTIVE_FORMATS]
      .filter(([, pattern]) => pattern.test(trackingNumber))
      .map(([carrier, , hasCheckDigit]) => ({
        trackingNumber,
        carrier: carrier ?? POSTS_BY_COUNTRY[trackingNumber.slice(-2)] ?? null,
        isValid: hasCheckDigit?.(trackingNumber) ?? true,
      })),
  );
  const printedMatch = matches.find(({ trackingNumber }) => trackingNumber === printedNumber);
  return matches.find(({ isValid }) => isValid) ?? printedMatch ?? null;
}

/** Returns the tracking page of `carrier`, else of the carrier that the number's format implies. */
export function getTrackingUrl(carrier: string | null, number: string | null): string | null {
  if (!number) return null;
  const compactNumber = normalizeTrackingNumber(number);
  return (
    getCarrierUrl(carrier ?? '', compactNumber) ??
    getCarrierUrl(parseTrackingNumber(compactNumber, [])?.carrier ?? '', compactNumber)
  );
}
