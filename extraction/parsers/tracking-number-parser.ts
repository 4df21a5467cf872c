import { getCarrierUrl, type CarrierName } from '@/extraction/parsers/carrier-table';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import {
  hasFedExCheckDigit,
  hasGs1CheckDigit,
  hasIso7064CheckCharacter,
  hasModulo7CheckDigit,
  hasRoutedUspsCheckDigit,
  hasS10CheckDigit,
  hasUpsCheckDigit,
} from '@/extraction/parsers/tracking-check-digits';

type TrackingFormat = [
  carrier: CarrierName | null,
  pattern: RegExp,
  hasCheckDigit?: (trackingNumber: string) => boolean,
];

// prettier-ignore
const POSTS_BY_COUNTRY: Record<string, CarrierName> = {
  US: 'USPS', GB: 'Royal Mail', AU: 'Australia Post', IN: 'India Post', CA: 'Canada Post', IE: 'An Post',
  NZ: 'NZ Post', DE: 'Deutsche Post', FR: 'La Poste', NL: 'PostNL', BE: 'bpost', CH: 'Swiss Post',
  ES: 'Correos', IT: 'Poste Italiane', BR: 'Correios', CN: 'China Post', JP: 'Japan Post', SG: 'SingPost',
};

/** Formats that identify a parcel and its carrier without any other text. */
const DISTINCTIVE_FORMATS: TrackingFormat[] = [
  ['UPS', /^1Z[A-Z\d]{8}\d{8}$/, hasUpsCheckDigit],
  ['USPS', /^9[1-5]\d{20}(?:\d{4})?$/, hasGs1CheckDigit],
  // A label's barcode starts with 420 and the destination's ZIP code.
  ['USPS', /^420(?:\d{5}|\d{9})9[1-5]\d{20}(?:\d{4})?$|^420\d{25}$/, hasRoutedUspsCheckDigit],
  ['FedEx', /^96\d{20}$/, (digits) => hasGs1CheckDigit(digits.slice(-15))],
  ['FedEx', /^(?:96|1\d)\d{32}$/, (digits) => hasFedExCheckDigit(digits.slice(-12))],
  ['FedEx', /^3\d{31}$/, (digits) => hasFedExCheckDigit(digits.slice(-16, -4))],
  ['FedEx', /^6129\d{16}$/, (digits) => hasGs1CheckDigit(`92${digits}`)],
  ['DPD', /^00\d{25}[A-Z\d]$/, hasIso7064CheckCharacter],
  ['DHL', /^0034\d{16}$/, hasGs1CheckDigit],
  ...Object.entries(POSTS_BY_COUNTRY).map(([country, carrier]): TrackingFormat => [
    carrier,
    new RegExp(`^[A-Z]{2}\\d{9}${country}$`),
    hasS10CheckDigit,
  ]),
  [null, /^[A-Z]{2}\d{9}[A-WYZ][A-Z]$/, hasS10CheckDigit],
  ['Amazon', /^TB[ACM]\d{12}$/],
  ['LaserShip', /^1LS\d{12}$|^1LS\d{13}-1$|^1LSC[XY][A-Z\d]{10}$/],
  ['GOFO Express', /^GFUS\d{14}$/],
  ['Spee-Dee', /^SP\d{18}$/],
  ['Landmark Global', /^LTN\d{8,9}N1$/],
  ['Yodel', /^J?JD\d{16}$/],
  ['DHL', /^(?:JJD|JVGL)\d{10,20}$|^GM\d{16,18}$/],
  ['YunExpress', /^YT\d{16}$/],
  ['Ekart', /^FMP[CP]\d{10}$/],
  ['OnTrac', /^[CD]1\d{13}$/, (number) => hasUpsCheckDigit(`1Z${number}`)],
  ['UPS', /^1Z[A-Z\d]{8,22}$/, () => false],
];

/** Formats that other identifiers share, so they count only when the text names the carrier. */
const GENERIC_FORMATS: TrackingFormat[] = [
  ['FedEx', /^\d{12}$/, hasFedExCheckDigit],
  ['FedEx', /^\d{15}$/, hasGs1CheckDigit],
  ['FedEx', /^\d{18,34}$/],
  ['DHL', /^\d{10,11}$/, hasModulo7CheckDigit],
  ['DHL', /^00\d{18}$/, hasGs1CheckDigit],
  ['USPS', /^\d{20}$/, hasGs1CheckDigit],
  ['USPS', /^420\d{25,31}$/],
  ['UPS', /^[A-Z]\d{10}$|^\d{9}$|^\d{12}$|^\d{18}$/],
  ['OnTrac', /^[CD]\d{14}$/],
  ['Canada Post', /^\d{16}$/, hasGs1CheckDigit],
  ['Purolator', /^\d{12}$|^[A-Z]{3}\d{9}$/],
  ['DPD', /^\d{14}[A-Z\d]?$/],
  ['Evri', /^[HT]\d[A-Z\d]{4}\d{10}$/],
  ['Delhivery', /^\d{13,14}$/],
  ['Blue Dart', /^\d{11}$/],
];

/** The tables list every format of these carriers, so any other number is misread or not theirs. */
export const FULLY_LISTED_CARRIERS: readonly CarrierName[] = ['UPS', 'USPS', 'FedEx'];

const MAX_VARIANT_COUNT = 64;

export interface TrackingMatch {
  trackingNumber: string;
  carrier: CarrierName | null;
  /** False when the number has a carrier's shape but fails its check digit. */
  isValid: boolean;
}

/** Returns `text` first, then its spellings with look-alike letters read as digits. */
function listVariants(text: string): string[] {
  const variants = [text];
  for (const [index, character] of [...text].entries()) {
    const digit = repairDigits(character);
    if (digit === character || variants.length >= MAX_VARIANT_COUNT) continue;
    variants.push(
      ...variants.map((variant) => variant.slice(0, index) + digit + variant.slice(index + 1)),
    );
  }
  return variants;
}

export function normalizeTrackingNumber(text: string): string {
  return text.replace(/[\s()]/g, '').toUpperCase();
}

/** Matches `text` against the distinctive formats and those of `namedCarriers`. */
export function parseTrackingNumber(
  text: string,
  namedCarriers: CarrierName[],
): TrackingMatch | null {
  const formats = [
    ...GENERIC_FORMATS.filter(([carrier]) => carrier !== null && namedCarriers.includes(carrier)),
    ...DISTINCTIVE_FORMATS,
  ];
  const printedNumber = normalizeTrackingNumber(text).replace(/-(?!1$)/g, '');
  const matches = listVariants(printedNumber).flatMap((trackingNumber) =>
    formats
      .filter(([, pattern]) => pattern.test(trackingNumber))
      .map(([carrier, , hasCheckDigit]) => ({
        trackingNumber,
        carrier,
        isValid: hasCheckDigit?.(trackingNumber) ?? true,
      })),
  );
  return (
    matches.find(({ isValid }) => isValid) ??
    matches.find(({ trackingNumber }) => trackingNumber === printedNumber) ??
    null
  );
}

/** Returns the carriers that have a format whose check digit `trackingNumber` passes, possibly by chance. */
export function listPossibleCarriers(trackingNumber: string): CarrierName[] {
  return GENERIC_FORMATS.flatMap(([carrier, pattern, hasCheckDigit]) =>
    carrier && pattern.test(trackingNumber) && hasCheckDigit?.(trackingNumber) ? carrier : [],
  );
}

/** Returns the tracking page of `carrier`, else of the carrier that the number's format implies. */
export function getTrackingUrl(
  carrier: string | null,
  trackingNumber: string | null,
): string | null {
  if (!trackingNumber) return null;
  const compactNumber = normalizeTrackingNumber(trackingNumber);
  return (
    getCarrierUrl(carrier ?? '', compactNumber) ??
    getCarrierUrl(parseTrackingNumber(compactNumber, [])?.carrier ?? '', compactNumber)
  );
}
