import { coordinatesSchema, type Coordinates } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';

const NUMBER = /([-+]?\d{1,3}(?:\.\d{1,20})?)/;
const DECIMAL = /([-+]?\d{1,3}\.\d{1,20})/;
/** Fewer decimal places inside other text are more likely prices or measurements. */
const PRECISE_DECIMAL = /([-+]?\d{1,3}\.\d{4,20})/;
const URL_COMMA = /(?:,|%2C)(?:%20)?/;
const URL_PARAMETER = /q|query|ll|sll|daddr|destination|center|coordinate/;

/** In order of precedence: a link's marker comes before the centre of its viewport. */
const DECIMAL_PAIR_PATTERNS = [
  composePattern`!3d${DECIMAL}!4d${DECIMAL}`,
  composePattern`[?&]${URL_PARAMETER}=(?:loc:)?${DECIMAL}${URL_COMMA}${DECIMAL}`,
  composePattern`[?&]m?lat=${DECIMAL}&m?(?:lon|lng)=${DECIMAL}`,
  composePattern`/@${DECIMAL},${DECIMAL}`,
  composePattern`#map=\d+/${DECIMAL}/${DECIMAL}`,
  composePattern`\bgeo:${NUMBER},${NUMBER}`,
  composePattern`\blat(?:itude)?[\s:]{1,3}${DECIMAL}[\s,°]{1,3}(?:lng|long?|longitude)[\s:]{1,3}${DECIMAL}`,
  composePattern`^\(?${DECIMAL}(?: ?, ?| )${DECIMAL}\)?$`,
  composePattern`(?<![\d.])${PRECISE_DECIMAL}°?(?: ?, ?| )${PRECISE_DECIMAL}`,
];

const ARC_MINUTES = /([\d.]{1,9})['′’] ?/;
const ARC_SECONDS = /([\d.]{1,9})["″”′']{1,2} ?/;
const ANGLE = composePattern`${NUMBER} ?° ?${ARC_MINUTES}?${ARC_SECONDS}?`;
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
