import { composePattern } from '@/domain/pattern';
import { rankSenderTitles } from '@/extraction/entities/senders';
import { listCategories } from '@/extraction/entities/term-context';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { ITEM_DETAIL, PARCEL_STATUS_WORDS } from '@/extraction/lexicon/parcel-words';
import { findCarrierNames } from '@/extraction/parsers/carrier-table';

const DETAIL_LINE = composePattern`^${ITEM_DETAIL}|\bqty`;
const LEADING_COUNT = /^\d ?[x×] (?=[a-z]{3})/i;
const NON_ITEM_TEXT = composePattern`${DETAIL_LINE}|[:#]|\d{6}|^\W*\d|^items?\b`;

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
export function listParcelTitles(document: ScreenDocument, carrier: string | null): string[] {
  const plainTitle = carrier === null ? 'Parcel' : `${carrier} parcel`;
  const titles = rankSenderTitles(document, plainTitle, ({ name, features }) => {
    const isCarrier = carrier?.includes(name) || findCarrierNames(tokenizeText(name)).length > 0;
    const isStated = features.hasCue || features.isInHeader || features.isFirstLine;
    return isStated && !isCarrier ? `Parcel from ${name}` : null;
  });
  return [findItemName(document) ?? [], titles].flat();
}
