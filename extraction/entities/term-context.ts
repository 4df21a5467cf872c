import { findMatches } from '@/domain/pattern';
import { collectEntities, type Entity } from '@/extraction/entities/entity';
import { findLineAbove, findLineBefore, findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { LABEL_FILLERS } from '@/extraction/lexicon/labels';
import { findTerms, tokenizeText, type Lexicon } from '@/extraction/lexicon/lexicon';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import type { Features } from '@/extraction/ranking/rank-candidates';

const MAX_CONTEXT_LENGTH = 120;
export const SENTENCE_BREAK = /(?<=[a-z]{4}|\d)\.(?: |$)|[!?;·•|]/i;

/** Returns each match of `globalPattern` in the document's paragraphs. */
export function matchEntities(document: ScreenDocument, globalPattern: RegExp): Entity[] {
  return collectEntities(document, ({ text }) => findMatches(text, globalPattern).map(getSpan));
}

/** A sentence begins in the cell before its paragraph, or above a value that starts the paragraph, unless that ends in a date. */
function getLeadingText(document: ScreenDocument, { paragraph, index }: Entity): string {
  const [line] = paragraph.lines;
  const ownText = paragraph.text.substring(index - MAX_CONTEXT_LENGTH, index);
  const neighbor = [
    findLineBefore(document, line),
    index > 0 ? null : findLineAbove(document, line),
  ].find(
    (cell) =>
      cell && !document.dates.some((date) => date.line === cell && cell.text.endsWith(date.text)),
  );
  return neighbor ? `${neighbor.text} ${ownText}` : ownText;
}

function getTrailingText(document: ScreenDocument, entity: Entity): string {
  const { paragraph, endIndex, line, text } = entity;
  const isFirstCell = text === line.text && findLineBefore(document, line) === null;
  if (isFirstCell) return findLineBeside(document, line)?.text ?? '';
  const rest = paragraph.text.slice(endIndex, endIndex + MAX_CONTEXT_LENGTH);
  return rest.startsWith('. ') && !/min$/i.test(text) ? '' : rest;
}

/**
 * Describes a value by its surroundings. For each category C of `lexicon` and each label role R:
 * - "before.C" and "after.C": a phrase anywhere on that side of the value, within its sentence
 * - "nearest.C": the last phrase before the value
 * - "previous.C" and "next.C": a phrase directly beside the value, apart from words such as "is"
 * - "label.R": the value's label
 */
export function describeEntity(
  document: ScreenDocument,
  entity: Entity,
  lexicon: Lexicon<string>,
): Features {
  const textBefore = getLeadingText(document, entity).split(SENTENCE_BREAK).at(-1) ?? '';
  const [textAfter] = getTrailingText(document, entity).split(SENTENCE_BREAK);
  const [tokensBefore, tokensAfter] = [tokenizeText(textBefore), tokenizeText(textAfter)];
  const lastWord = tokensBefore.filter(({ word }) => !LABEL_FILLERS.has(word)).at(-1);
  const [before, after] = [findTerms(lexicon, tokensBefore), findTerms(lexicon, tokensAfter)];
  const termsByPosition = {
    before,
    after,
    nearest: before.slice(-1),
    previous: before.filter(({ endIndex }) => endIndex >= (lastWord?.endIndex ?? 0)),
    next: after.filter(({ index }) => index === tokensAfter[0].index),
  };
  const features: Features = {
    isAloneOnLine: !/\w\w/.test(entity.line.text.replace(entity.text, '')),
    isInFirstRow: entity.line.rowIndex === 0,
  };
  for (const [position, terms] of Object.entries(termsByPosition)) {
    for (const category of terms.flatMap(({ categories }) => categories)) {
      features[`${position}.${category}`] = true;
    }
  }
  for (const role of entity.label?.roles ?? []) features[`label.${role}`] = true;
  return features;
}

/** Returns the category of each phrase of `lexicon` in `paragraphs`, in reading order. */
export function listCategories<Category extends string>(
  paragraphs: readonly Pick<Paragraph, 'tokens'>[],
  lexicon: Lexicon<Category>,
): Category[] {
  const categories: Category[] = [];
  paragraphs.forEach(({ tokens }) => {
    findTerms(lexicon, tokens).forEach((term) => categories.push(...term.categories));
  });
  return categories;
}

export function findParagraphs<Category extends string>(
  { paragraphs }: ScreenDocument,
  lexicon: Lexicon<Category>,
  category: Category,
): Paragraph[] {
  return paragraphs.filter((paragraph) => listCategories([paragraph], lexicon).includes(category));
}
