import { composePattern } from '@/domain/pattern';
import { listSenders, SENDER_PRIORS } from '@/extraction/entities/senders';
import { listCategories } from '@/extraction/entities/term-context';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { ITEM_DETAIL, PARCEL_STATUS_WORDS } from '@/extraction/lexicon/parcel-words';
import { findCarrierNames } from '@/extraction/parsers/carrier-table';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/title.generated.json';

const DETAIL_LINE = composePattern`^${ITEM_DETAIL}|\bqty`;
const LEADING_COUNT = /^\d ?[x×] (?=[a-z]{3})/i;
const NON_ITEM_TEXT = composePattern`${DETAIL_LINE}|[:#]|\d{6}|^\W*\d|^items?\b`;

const priors = { ...SENDER_PRIORS, hasCue: 3, isItem: 9, isCarrierOnly: 3 };
const DECISION = { name: 'parcel/title', fieldName: 'title', priors, weights };

function findItemName(document: ScreenDocument): string | null {
  const item = document.paragraphs.find((paragraph) => {
    const { text, lines } = paragraph;
    if (LEADING_COUNT.test(text)) return true;
    const textBelow = findLineBelow(document, lines[lines.length - 1])?.text ?? '';
    return (
      DETAIL_LINE.test(textBelow) &&
      !NON_ITEM_TEXT.test(text) &&
      listCategories([paragraph], PARCEL_STATUS_WORDS).length === 0
    );
  });
  return item ? formatTitle(item.text.replace(LEADING_COUNT, '')) : null;
}

/** Names a parcel by its content, its sender or its carrier. */
export function rankParcelTitles(
  document: ScreenDocument,
  carrier: string | null,
): Ranking<FieldCandidate<string>> {
  const itemName = findItemName(document);
  const senders = listSenders(document).filter(
    ({ name, features }) =>
      (features.hasCue || features.isInHeader || features.isFirstLine) &&
      !carrier?.includes(name) &&
      findCarrierNames(tokenizeText(name)).length === 0,
  );
  return rankCandidates(document, DECISION, [
    ...(itemName ? [{ value: itemName, features: { isItem: true } }] : []),
    ...senders.map(({ name, features }) => ({ value: `Parcel from ${name}`, features })),
    { value: carrier === null ? 'Parcel' : `${carrier} parcel`, features: { isCarrierOnly: true } },
  ]);
}
