import type { Entity } from '@/extraction/entities/entity';
import { findLineAbove, findLineBefore, findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { LABEL_FILLERS } from '@/extraction/lexicon/labels';
import { findTerms, tokenizeText, type Lexicon } from '@/extraction/lexicon/lexicon';

const MAX_CONTEXT_LENGTH = 120;
export const SENTENCE_BREAK = /(?<=[a-z]{4}|\d)\.(?: |$)|[!?;·•|]/i;
const ALPHANUMERIC = /[a-z\d]/i;

/** The categories of the phrases around a value, within its sentence. */
export interface TermContext<Category> {
  before: Category[];
  after: Category[];
  /** Those of the phrase that ends directly before the value, apart from words such as "is". */
  previous: Category[];
  /** Those of the phrase that starts directly after the value. */
  next: Category[];
}

/** A sentence begins in the cell before its paragraph, or above a value that starts the paragraph. */
function getLeadingText(document: ScreenDocument, { paragraph, index }: Entity): string {
  const [line] = paragraph.lines;
  const ownText = paragraph.text.substring(index - MAX_CONTEXT_LENGTH, index);
  const neighbor =
    findLineBefore(document, line) ?? (index > 0 ? null : findLineAbove(document, line));
  const hasOwnDate = document.dates.some(
    (date) => date.line === neighbor && neighbor.text.endsWith(date.text),
  );
  return neighbor === null || hasOwnDate ? ownText : `${neighbor.text} ${ownText}`;
}

function getTrailingText(
  document: ScreenDocument,
  { paragraph, endIndex, line, text }: Entity,
): string {
  const isFirstCell = text === line.text && findLineBefore(document, line) === null;
  if (isFirstCell) return findLineBeside(document, line)?.text ?? '';
  return paragraph.text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH).replace(/^\. .*/, '');
}

export function findTermContext<Category extends string>(
  document: ScreenDocument,
  lexicon: Lexicon<Category>,
  entity: Entity,
): TermContext<Category> {
  const textBefore = getLeadingText(document, entity).split(SENTENCE_BREAK).at(-1) ?? '';
  const [textAfter] = getTrailingText(document, entity).split(SENTENCE_BREAK);
  const tokensBefore = tokenizeText(textBefore);
  const lastWord = tokensBefore.filter(({ word }) => !LABEL_FILLERS.has(word)).at(-1);
  const termsBefore = findTerms(lexicon, tokensBefore);
  const termsAfter = findTerms(lexicon, tokenizeText(textAfter));
  const [before, after, previous, next] = [
    termsBefore,
    termsAfter,
    termsBefore.filter((term) => term.endIndex >= (lastWord?.endIndex ?? 0)),
    termsAfter.filter((term) => !ALPHANUMERIC.test(textAfter.slice(0, term.index))),
  ].map((terms) => terms.flatMap(({ categories }) => categories));
  return { before, after, previous, next };
}

/** Returns the category of each phrase of `lexicon` in `paragraphs`, in reading order. */
export function listCategories<Category extends string>(
  paragraphs: readonly Paragraph[],
  lexicon: Lexicon<Category>,
): Category[] {
  return paragraphs
    .flatMap(({ tokens }) => findTerms(lexicon, tokens))
    .flatMap(({ categories }) => categories);
}
