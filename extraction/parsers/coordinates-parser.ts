import { coordinatesSchema, type Coordinates } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';

const DECIMAL = /([-+]?\d{1,3}\.\d{1,20})/;
const SEPARATOR = /°? ?, ?|°? |%2C(?:%20)?|\/|[\s,&°]{1,3}m?l(?:ng|on[a-z]*)[\s:=]{1,3}/;
const CUE =
  /(?:[?&](?:q|query|s?ll|daddr|destination|center|coordinate|m?lat)=|\/@|#map=\d+\/|\b(?:geo|loc|lat|latitude):?\s?)/;
/** A link's marker comes before its viewport. In other text, fewer decimals are prices or measurements. */
const DECIMAL_PAIR_PATTERNS = [
  composePattern`!3d${DECIMAL}!4d${DECIMAL}`,
  composePattern`(?:${CUE}|^\(?(?=[-+\d., )]+$)|(?<![\d.])(?=[-+]?\d+\.\d{4}))${DECIMAL}${SEPARATOR}${DECIMAL}`,
];
const ANGLE = /(\d{1,3}(?:\.\d+)?) ?° ?(?:([\d.]{1,9})['′’] ?)?(?:([\d.]{1,9})["″”′']{1,2} ?)?/;
const HEMISPHERE_PAIR = composePattern`${ANGLE}([NS])[\s,+]{0,3}${ANGLE}([EW])\b`;

function convertAngle([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function createCoordinates(latitude: number, longitude: number): Coordinates | null {
  // "geo:0,0?q=address" is the convention for a link without a position.
  if (latitude === 0 && longitude === 0) return null;
  return coordinatesSchema.safeParse({ latitude, longitude }).data ?? null;
}

/** Reads a decimal pair, degrees with hemispheres, a geo: URI or a full map URL. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.trim().replaceAll('−', '-');
  for (const pattern of DECIMAL_PAIR_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (match) return createCoordinates(Number(match[1]), Number(match[2]));
  }
  const match = HEMISPHERE_PAIR.exec(normalizedText);
  return match && createCoordinates(convertAngle(match.slice(1, 5)), convertAngle(match.slice(5)));
}
