import { collectEntities, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel, type Label } from '@/extraction/entities/labels';
import { compareEntities, getPrefix, getRowOffset } from '@/extraction/extractors/trip/position';
import { getHorizontalOverlap } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore, findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { LABELS, type LabelRole } from '@/extraction/lexicon/labels';
import { findTerms, removeTerms, tokenizeText, type Term } from '@/extraction/lexicon/lexicon';
import { CONTEXT_WORDS } from '@/extraction/lexicon/trip/trip-words';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** An occurrence of a phrase of the label table. */
export interface LabelEntity extends Entity, Term<LabelRole> {
  /** True in a line of labels without values, such as "Gate Seat Class". */
  isHeading: boolean;
}

export type LabelledDocument = ScreenDocument & { labelEntities: LabelEntity[] };

export const MAX_LABEL_ROW_DISTANCE = 2;

/** "Date & time" and "Coach / seat" head one cell. */
const COMPOUND_HEADING = /[&/]| and /i;
/** In "New gate" and "Estimated arrival", the second word is the label. */
const QUALIFIER = /^(?:new|previous|estimated|expected|scheduled)$/i;
const VALUE = /\d(?!\))|: ?\w+$/;
/** "WAS" alone is a station's code. */
const CONTEXT_CELL = /^(?!was$)\D{1,30}$/i;

export function findLabelEntities(document: ScreenDocument): LabelEntity[] {
  const { termsByParagraph } = document.labels;
  const terms = collectEntities(
    document,
    (paragraph) => termsByParagraph.get(paragraph) ?? [],
  ).filter(({ text }) => !QUALIFIER.test(text));
  const isHeading = (line: TextLine): boolean => {
    if (VALUE.test(line.text)) return false;
    const otherWords = removeTerms(LABELS, tokenizeText(line.text)).filter(
      ({ word }) => word.length > 2,
    );
    return otherWords.length <= terms.filter((term) => term.line === line).length;
  };
  return terms.map((term) => ({ ...term, isHeading: isHeading(term.line) }));
}

export function listLabelEntities(document: LabelledDocument, roles: LabelRole[]): LabelEntity[] {
  return document.labelEntities.filter((term) =>
    roles.some((role) => term.categories.includes(role)),
  );
}

/** Returns the roles of the heading in the column of `entity`, also where a row is recognised as one line. */
function findHeadingRoles(
  document: LabelledDocument,
  { line, frame }: Entity,
  findLine: typeof findLineAbove,
): LabelRole[] {
  const headingLine = findLine(document, { ...line, ...frame }) ?? findLine(document, line);
  const measureOverlap = (term: Entity): number => getHorizontalOverlap(term.frame, frame);
  const terms = document.labelEntities
    .filter((term) => term.line === headingLine && term.isHeading)
    .sort((first, second) => measureOverlap(second) - measureOverlap(first));
  const isCompound = terms.length === 2 && COMPOUND_HEADING.test(headingLine?.text ?? '');
  return (isCompound ? terms : terms.slice(0, 1)).flatMap(({ categories }) => categories);
}

/** A ticket is a grid, so a value can have a heading beside it and one over it. The likelier is first. */
export function listLabels(document: LabelledDocument, entity: Entity): Label[] {
  const { label, line, index } = entity;
  const isInOwnLine = (term: Entity): boolean => term.line === line && term.index < index;
  if (label?.position === 'inline' && document.labelEntities.some(isInOwnLine)) return [label];
  if (label?.position === 'below') return [label];
  const headings = (['before', 'above'] as const).flatMap((position) => {
    const roles = findHeadingRoles(
      document,
      entity,
      position === 'above' ? findLineAbove : findLineBefore,
    );
    return roles.length > 0 ? { roles, position, wordDistance: 0 } : [];
  });
  return headings.length > 0 || !label ? headings : [label];
}

/** Describes where `entity` is, as seen from the labels with one of `roles`. */
export function computeLabelFeatures(
  document: LabelledDocument,
  entity: Entity,
  roles: LabelRole[],
): Features {
  const labels = listLabels(document, entity).filter(({ wordDistance }) => wordDistance === 0);
  const hasRole = (list: LabelRole[]): boolean => roles.some((role) => list.includes(role));
  const previous = document.labelEntities
    .filter((term) => hasRole(term.categories) && compareEntities(term, entity) < 0)
    .at(-1);
  const captionRoles = findHeadingRoles(document, entity, findLineBelow);
  const label = labels.at(0);
  const hasLabel = labels.some((item) => hasRole(item.roles));
  // The label of a time over a code is the caption of the row above it.
  const hasOtherLabel =
    label && !hasLabel && !hasDirectLabel({ label }, 'departure', 'arrival', 'entry');
  return {
    hasLabel,
    isAfterLabel: previous?.line === entity.line,
    hasOtherLabel: hasOtherLabel && label.position !== 'above',
    isUnderOtherLabel: hasOtherLabel && label.position === 'above',
    isOverLabel: !hasLabel && hasRole(captionRoles),
    isNearLabel: previous && getRowOffset(entity, previous) <= MAX_LABEL_ROW_DISTANCE,
  };
}

/** Returns the categories of the last `wordCount` words before `entity`, or of the cells before and over it. */
export function findContext(document: ScreenDocument, entity: Entity, wordCount: number): string[] {
  const prefix = getPrefix(entity);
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
