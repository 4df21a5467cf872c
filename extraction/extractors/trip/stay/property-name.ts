import { composePattern, createWordPattern } from '@/domain/pattern';
import { formatName } from '@/extraction/extractors/trip/parsers/name-format';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';

const MAX_NAME_LENGTH = 60;
const NAME_END = /(?= (?:is|has|was|from|for|on)\b| - |[,!(\n]|\.(?:\s|$)|$)/;
const NAME_PATTERNS = [
  composePattern`\b(?:stay(?:ing)?|booking|reservation|booked|room|nights?)(?: is confirmed)? at (\D.{2,60}?)${NAME_END}`,
  /^(?:hotel|property|accommodation)(?: name)?: (.{3,60})$/im,
  /^(.{3,60}?) is expecting you\b/im,
];
const ADDRESS_OR_CODE = /\d{3}|\d,|[a-z]\d/i;
const PROPERTY_WORD = createWordPattern(`
  hotel, h[oô]tel, inn, resort, hostel, motel, lodge, suites, apartments?, villas?, cottages?, cabins?, loft,
  guest ?house, b&b, chalets?, studio, flat, residency, palace, ryokan, riad, campsite`);
const NON_NAME_WORD = createWordPattern(`
  confirm\\w*, booking, booked, reservations?, check[ -]?(?:in|out), your?, thanks?, trips?, guests?,
  nights?, total, details, itinerary, receipt, hosted, address, contact, call, message, directions,
  airbnb, expedia, agoda, vrbo, upcoming, arrival, departure, dear, hi`);

function canBeName({ text }: Paragraph): boolean {
  return text.length <= MAX_NAME_LENGTH && !NON_NAME_WORD.test(text) && !ADDRESS_OR_CODE.test(text);
}

/** Finds the name of a hotel or rental: in a sentence, by a word such as "Inn", or as the title. */
export function findPropertyName(document: ScreenDocument): string | null {
  const isPropertyName = (paragraph: Paragraph): boolean =>
    canBeName(paragraph) &&
    paragraph.text.includes(' ') &&
    PROPERTY_WORD.test(paragraph.text) &&
    !/^room\b/i.test(document.rows[paragraph.lines[0].rowIndex].text);
  const name =
    NAME_PATTERNS.map((pattern) => pattern.exec(document.text)?.[1]).find(Boolean) ??
    findTitle(document, isPropertyName) ??
    findTitle(document, canBeName);
  return name === null ? null : formatName(name);
}
