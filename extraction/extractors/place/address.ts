import { composePattern } from '@/domain/pattern';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { STREET_TYPE } from '@/extraction/lexicon/address-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/place/address.generated.json';

/** "Shibuya, Tokyo" and "Storgatan, 4": an address in a format that the entity pass lacks. */
const SHORT_LIST = /^(?:address: ?)?[^,:!?·•]{3,36}(?:, ?[^,:!?·•]{1,28}){1,5}$/i;
const STREET = composePattern`^\d{1,5},? [a-z]{2}|[a-z]{4}\.?,? \d{1,4}[a-z]?(?:,|$)|${STREET_TYPE},`;

const priors = {
  isParsedAddress: 5,
  hasStreet: 2.5,
  isPartial: -4,
  readingOrder: -1.5,
  isNone: 1.5,
};
const DECISION = { name: 'place/address', fieldName: 'address', priors, weights };

export type AddressCandidate = FieldCandidate<string, keyof typeof priors> & { line?: TextLine };

export function rankAddresses(document: ScreenDocument): Ranking<AddressCandidate> {
  const { addresses } = document;
  const parsed = addresses.map((entity, index) => ({
    value: entity.address,
    line: entity.line,
    features: {
      isParsedAddress: true,
      // A card often gives the street in its header, and the whole address further down.
      isPartial: addresses.some(({ address }) => address.startsWith(`${entity.address},`)),
      readingOrder: Math.log2(1 + index),
    },
  }));
  const unparsed = document.lines
    .filter(
      (line) => SHORT_LIST.test(line.text) && !document.dates.some((date) => date.line === line),
    )
    .map((line) => ({
      value: line.text.replace(/^address: ?/i, ''),
      line,
      isLowConfidence: true,
      features: {
        hasStreet: STREET.test(line.text),
      },
    }));
  const candidates: AddressCandidate[] = parsed.length > 0 ? parsed : unparsed;
  return rankField(document, DECISION, candidates);
}
