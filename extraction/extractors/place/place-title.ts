import { composePattern } from '@/domain/pattern';
import { listTitles, measureNearnessAbove, TITLE_PRIORS } from '@/extraction/entities/titles';
import { findLabelledTexts } from '@/extraction/entities/entity';
import { findNames } from '@/extraction/entities/names';
import type { AddressCandidate } from '@/extraction/extractors/place/address';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PLACE_CATEGORY, PLACE_TITLE_WORDS } from '@/extraction/lexicon/place-words';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/place/title.generated.json';

const NAME_AFFIX = /^(?:visit|welcome to) | (?:- )?menu$/i;
/** "Cafe · Italian" describes a place, but does not name it. */
const CATEGORY_LIST = composePattern`[·•]|^(?:${PLACE_CATEGORY}\W*)+$`;
const RATING = /^\W*[1-5][.,]\d(?![\d.,])/;
/** In image widths. */
const MAX_GAP = { address: 0.6, rating: 0.2 };

const priors = {
  ...TITLE_PRIORS,
  sizeOverBody: 1.5,
  hasNameWord: 0.7,
  nearnessToAddress: 1,
  nearnessToRating: 1.5,
  isInAddress: -3,
  isCategoryList: -3,
  hasNameLabel: 10,
  isNamedInChat: 7,
  precedesAddress: 7.5,
};
const DECISION = { name: 'place/title', fieldName: 'title', priors, weights };

type NameCandidate = FieldCandidate<string, keyof typeof priors>;

/** Reads "Kinka" from "dinner at Kinka?" and from "Kinka, 218 Bedford Ave". */
function listNamesInSentences(document: ScreenDocument): NameCandidate[] {
  return findNames(document).flatMap(({ text, cues, paragraph, endIndex }) => {
    const isNamedInChat = document.messages.length > 0 && cues.includes('at');
    const precedesAddress = document.addresses.some(
      (address) =>
        address.paragraph === paragraph &&
        /^(?:,| -| at| on) $/i.test(paragraph.text.slice(endIndex, address.index)),
    );
    return isNamedInChat || precedesAddress
      ? { value: text, features: { isNamedInChat, precedesAddress } }
      : [];
  });
}

export function rankPlaceTitles(
  document: ScreenDocument,
  address: AddressCandidate | null,
): Ranking<NameCandidate> {
  const ratings = document.lines.filter(({ text }) => RATING.test(text));
  const headings = listTitles(document, PLACE_TITLE_WORDS).map((title) => ({
    value: title.value.replace(NAME_AFFIX, ''),
    features: {
      ...title.features,
      nearnessToAddress: measureNearnessAbove(
        title,
        address?.line ? [address.line] : [],
        MAX_GAP.address,
      ),
      nearnessToRating: measureNearnessAbove(title, ratings, MAX_GAP.rating),
      isInAddress: address?.value?.includes(title.value),
      isCategoryList: CATEGORY_LIST.test(title.paragraphs[0].text),
    },
  }));
  const labelledNames = findLabelledTexts(document, 'title')
    .filter(({ line }) => /^name\b/i.test(document.rows[line.rowIndex].text))
    .map(({ text }) => ({ value: text, features: { hasNameLabel: true } }));
  return rankCandidates<keyof typeof priors, NameCandidate>(document, DECISION, [
    ...headings,
    ...labelledNames,
    ...listNamesInSentences(document),
  ]);
}
