import { composePattern } from '@/domain/pattern';
import { findLabelledTexts } from '@/extraction/entities/entity';
import type { TrackingCandidate } from '@/extraction/extractors/parcel/tracking-number';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { CARRIER_SUFFIX, NON_CARRIER_WORD } from '@/extraction/lexicon/parcel-words';
import { findCarrierNames, type CarrierName } from '@/extraction/parsers/carrier-table';
import { listPossibleCarriers } from '@/extraction/parsers/tracking-number-parser';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/carrier.generated.json';

const NAME = /\d?[a-z][a-z&-]{1,15}(?: [a-z&][a-z&-]{0,15}){0,2}/;
const LEADING_NAME = composePattern`^${NAME}(?=$|[,.:(]| [-·•|(]| \w*\d)`;

const priors = {
  isKnownName: 4,
  // Amazon's name is also on parcels that another carrier delivers.
  isShop: -2.5,
  ownsFormat: 3,
  passesCheckDigit: 1.3,
  hasCarrierLabel: 3,
  hasCarrierSuffix: 2,
  precedesNumber: 1.3,
  isNone: 1,
};
const DECISION = { name: 'parcel/carrier', fieldName: 'carrier', priors, weights };

type CarrierCandidate = FieldCandidate<string, keyof typeof priors>;

export function listNamedCarriers({ paragraphs }: ScreenDocument): CarrierName[] {
  return [...new Set(paragraphs.flatMap(({ tokens }) => findCarrierNames(tokens)))];
}

function readLeadingName(text: string, features: CarrierCandidate['features']): CarrierCandidate[] {
  const name = LEADING_NAME.exec(text)?.[0].replace(/ (?:standard|ground|economy).*/i, '') ?? '';
  const [knownName] = findCarrierNames(tokenizeText(name));
  if (knownName) return [{ value: knownName, features: { ...features, isKnownName: true } }];
  if (name.length < 3 || NON_CARRIER_WORD.test(name) || name.replace(CARRIER_SUFFIX, '') === '')
    return [];
  return [{ value: name, features: { ...features, hasCarrierSuffix: CARRIER_SUFFIX.test(name) } }];
}

export function rankCarriers(
  document: ScreenDocument,
  namedCarriers: CarrierName[],
  number: TrackingCandidate | null,
): Ranking<CarrierCandidate> {
  const candidates: CarrierCandidate[] = namedCarriers.map((value) => ({
    value,
    features: { isKnownName: true, isShop: value === 'Amazon' },
  }));
  if (number?.carrier) candidates.push({ value: number.carrier, features: { ownsFormat: true } });
  for (const value of listPossibleCarriers(number?.value ?? '')) {
    candidates.push({ value, isLowConfidence: true, features: { passesCheckDigit: true } });
  }
  for (const { text } of findLabelledTexts(document, 'carrier')) {
    candidates.push(...readLeadingName(text, { hasCarrierLabel: true }));
  }
  for (const { text } of document.lines) {
    const precedesNumber = number?.sourceText !== undefined && text.endsWith(number.sourceText);
    if (precedesNumber || CARRIER_SUFFIX.test(text))
      candidates.push(...readLeadingName(text, { precedesNumber }));
  }
  return rankField(document, DECISION, candidates);
}
