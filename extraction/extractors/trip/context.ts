import { collectEntities, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { compareEntities, getRowOffset } from '@/extraction/extractors/trip/position';
import { getHorizontalOverlap } from '@/extraction/layout/box';
import { CELL_SEPARATOR } from '@/extraction/layout/line-repair';
import { findLineAbove, findLineBefore, findLineBelow } from '@/extraction/layout/neighbors';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { findTerms, tokenizeText, type Term } from '@/extraction/lexicon/lexicon';
import { CONTEXT_WORDS } from '@/extraction/lexicon/trip/trip-words';
import { getTextBefore } from '@/extraction/parsers/dates/date-token';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** An occurrence of a phrase of the label table. */
export interface LabelEntity extends Entity, Term<LabelRole> {
  /** True in a line of labels without values, such as "Gate Seat Class". */
  isHeading: boolean;
}

export type LabelledDocument = ScreenDocument & { labelEntities: LabelEntity[] };

const MAX_LABEL_ROW_DISTANCE = 2;
const MAX_WORDS_PER_HEADING = 3;
const VALUE = /\d(?!\))|: ?\w+$/;
/** "WAS" alone is a station's code. */
const CONTEXT_CELL = /^(?!was$)\D{1,30}$/i;

/** The features that every labelled field shares. */
export const LABEL_PRIORS = {
  isAfterLabel: 6,
  isUnderLabel: 5.5,
  isOverLabel: 4.2,
  isNearLabel: 2.5,
  hasOtherLabel: -4.5,
};

export function findLabelEntities(document: ScreenDocument): LabelEntity[] {
  const { termsByParagraph } = document.labels;
  const terms = collectEntities(document, (paragraph) => termsByParagraph.get(paragraph) ?? []);
  const isHeading = (line: TextLine): boolean =>
    !VALUE.test(line.text) &&
    line.text.split(' ').length - 1 <=
      MAX_WORDS_PER_HEADING * terms.filter((term) => term.line === line).length;
  return terms.map((term) => ({ ...term, isHeading: isHeading(term.line) }));
}

function countCells(text: string): number {
  return text.split(CELL_SEPARATOR).filter((cell) => /\w/.test(cell)).length;
}

/** Returns the roles of the heading over or under `entity`, also where a row is recognised as one line. */
export function findColumnRoles(
  document: LabelledDocument,
  { line, frame, paragraph, index }: Entity,
  findLine = findLineAbove,
): LabelRole[] {
  const headingLine = findLine(document, { ...line, ...frame }) ?? findLine(document, line);
  const headings = document.labelEntities.filter((term) => term.line === headingLine);
  if (!headings.at(0)?.isHeading) return [];
  const cellIndex = countCells(line.text.slice(0, locateOffset(paragraph, index).lineOffset));
  const cellCount = countCells(line.text);
  if (cellCount === headings.length) return headings[cellIndex]?.categories ?? [];
  if (cellCount > 1 && document.rows[line.rowIndex].lines.length === 1) {
    const lastHeading = cellIndex === cellCount - 1 ? headings.slice(1).at(-1) : undefined;
    return (cellIndex === 0 ? headings[0] : lastHeading)?.categories ?? [];
  }
  const overlaps = headings.map((heading) => getHorizontalOverlap(heading.frame, frame));
  return headings[overlaps.indexOf(Math.max(...overlaps))]?.categories ?? [];
}

/** False where a row of headings and the row of values under it are read as one wrapped paragraph. */
export function hasInlineLabel({ labelEntities }: LabelledDocument, entity: Entity): boolean {
  if (entity.label?.position !== 'inline') return false;
  const term = labelEntities.filter((item) => compareEntities(item, entity) < 0).at(-1);
  return !term?.isHeading || term.line === entity.line;
}

export function computeLabelFeatures(
  document: LabelledDocument,
  entity: Entity,
  ...roles: LabelRole[]
): Features<keyof typeof LABEL_PRIORS> {
  const hasRole = (list: LabelRole[]): boolean => roles.some((role) => list.includes(role));
  const { label } = entity;
  const isDirect = hasDirectLabel(entity, ...roles);
  if (label?.wordDistance === 0 && hasInlineLabel(document, entity)) {
    return { isAfterLabel: isDirect, isNearLabel: isDirect, hasOtherLabel: !isDirect };
  }
  const rolesAbove = label?.position === 'below' ? label.roles : findColumnRoles(document, entity);
  // The label of a time over a code is the caption of the row above it.
  const isCaptionAbove = rolesAbove.includes('departure') || rolesAbove.includes('arrival');
  const isAfterLabel = isDirect && label?.position === 'before' && entity.index <= 2;
  const term = document.labelEntities
    .filter((item) => hasRole(item.categories) && compareEntities(item, entity) < 0)
    .at(-1);
  return {
    isAfterLabel,
    isUnderLabel: hasRole(rolesAbove),
    isOverLabel: hasRole(findColumnRoles(document, entity, findLineBelow)),
    isNearLabel: term && getRowOffset(entity, term) <= MAX_LABEL_ROW_DISTANCE,
    hasOtherLabel:
      (rolesAbove.length > 0 && !hasRole(rolesAbove) && !isCaptionAbove) ||
      (label?.position === 'before' && !isDirect),
  };
}

/** Returns the categories of the last `wordCount` words before `entity`, or of the cells before and over it. */
export function findContext(document: ScreenDocument, entity: Entity, wordCount: number): string[] {
  const prefix = getTextBefore(entity.paragraph.text, entity);
  const texts = /\w/.test(prefix)
    ? [prefix.replace(/^.*\d/, '')]
    : [findLineBefore(document, entity.line), findLineAbove(document, entity.line)]
        .flatMap((line) => line?.text ?? [])
        .filter((text) => CONTEXT_CELL.test(text));
  return texts.map(tokenizeText).flatMap((tokens) =>
    findTerms(CONTEXT_WORDS, tokens)
      .filter(({ endIndex }) => endIndex > (tokens.at(-wordCount)?.index ?? 0))
      .flatMap(({ categories }) => categories),
  );
}
