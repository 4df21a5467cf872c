import { findLabelledTexts } from '@/extraction/entities/entity';
import { findNames } from '@/extraction/entities/names';
import { rankTitles } from '@/extraction/entities/titles';
import type { AddressCandidate } from '@/extraction/extractors/place/address';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { PLACE_TITLE_WORDS } from '@/extraction/lexicon/place-words';

const NAME_AFFIX = /^(?:visit|welcome to) | (?:- )?menu$/i;
const RATING = /^\W*[1-5][.,]\d(?![\d.,])|\d reviews/i;
const GAP_BEFORE_ADDRESS = /^(?:,| [-·•]| at| on) $/i;

/** Reads "Kinka" from "dinner at Kinka?" and from "Kinka, 218 Bedford Ave". */
function listNamesInSentences(document: ScreenDocument): string[] {
  if (document.paragraphs.some(hasHeadingSize) && document.messages.length === 0) return [];
  const names = findNames(document).filter(({ cues, paragraph, endIndex }) => {
    const address = document.addresses.find((entity) => entity.paragraph === paragraph);
    const gap = paragraph.text.slice(endIndex, address?.index ?? 0);
    return GAP_BEFORE_ADDRESS.test(gap) || (document.messages.length > 0 && cues.includes('at'));
  });
  return names.map(({ text }) => text);
}

/** Returns the possible names of a place, the best first. */
export function listPlaceNames(
  document: ScreenDocument,
  address: AddressCandidate | null,
): string[] {
  const labelledNames = findLabelledTexts(document, 'title')
    .filter(({ line }) => /^name\b/i.test(document.rows[line.rowIndex].text))
    .map(({ text }) => text);
  const headings = rankTitles(document, {
    words: PLACE_TITLE_WORDS,
    anchors: document.lines
      .filter((line) => line === address?.line || RATING.test(line.text))
      .slice(0, 1),
    isExcluded: ({ value }) => address?.value?.includes(value) ?? false,
  }).map((heading) => heading.replace(NAME_AFFIX, ''));
  return [
    ...labelledNames,
    ...listNamesInSentences(document),
    ...headings,
    address?.value ?? 'Place',
  ];
}
