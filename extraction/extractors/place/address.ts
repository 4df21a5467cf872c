import { findLabelledTexts } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { STREET_TYPE } from '@/extraction/lexicon/address-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/place/address.generated.json';

/** "Shibuya, Tokyo" and "Storgatan, 4": an address in a format that the entity pass lacks. */
const SHORT_LIST = /^[^,:!?·•]{3,36}(?:, ?[^,:!?·•]{1,28}){1,5}$/;
const HOUSE_NUMBER = /^\d{1,5}[a-z]?,? [a-z]{2}|[a-z]{4}\.?,? \d{1,4}[a-z]?(?:,|$)/i;

const priors = {
  isParsedAddress: 5,
  hasAddressLabel: 3,
  hasOtherLabel: -3,
  hasHouseNumber: 2.5,
  hasStreetType: 2.2,
  partCount: 0.4,
  readingOrder: -1.5,
  isNone: 3,
};
const DECISION = { name: 'place/address', fieldName: 'address', priors, weights };

export type AddressCandidate = FieldCandidate<string, keyof typeof priors> & { line?: TextLine };

function createCandidate(
  value: string,
  line: TextLine,
  features: AddressCandidate['features'],
): AddressCandidate {
  const shape = {
    hasHouseNumber: HOUSE_NUMBER.test(value),
    hasStreetType: !features.isParsedAddress && STREET_TYPE.test(value),
    partCount: value.split(',').length,
  };
  return { value, line, features: { ...features, ...shape } };
}

export function rankAddresses(document: ScreenDocument): Ranking<AddressCandidate> {
  const { addresses, dates, amounts, paragraphs } = document;
  // A card often gives the street in its header, and the whole address further down.
  const fullAddresses = addresses.filter(
    ({ address }) =>
      !addresses.some((other) => other.address !== address && other.address.startsWith(address)),
  );
  const valueParagraphs = [...addresses, ...dates, ...amounts].map(({ paragraph }) => paragraph);
  const isUnparsed = ({ text }: { text: string }): boolean =>
    /[a-z]{3}/i.test(text) &&
    !addresses.some(
      ({ address }) => address.includes(text) || text.startsWith(address.split(',')[0]),
    );
  return rankField(document, DECISION, [
    ...fullAddresses.map((entity, index) =>
      createCandidate(entity.address, entity.line, {
        isParsedAddress: true,
        hasAddressLabel: hasLabel(entity, 'address', 'venue'),
        hasOtherLabel: hasLabel(entity, 'otherAddress'),
        readingOrder: Math.log2(1 + index),
      }),
    ),
    ...findLabelledTexts(document, 'address')
      .filter((entity) => isUnparsed(entity) && /[,\d]/.test(entity.text))
      .map(({ text, line }) => createCandidate(text, line, { hasAddressLabel: true })),
    ...paragraphs
      .filter(
        (paragraph) =>
          SHORT_LIST.test(paragraph.text) &&
          isUnparsed(paragraph) &&
          !valueParagraphs.includes(paragraph),
      )
      .map(({ text, lines }) => createCandidate(text, lines[0], {})),
  ]);
}
