import { findLabel, type Label, type LabelIndex } from '@/extraction/entities/labels';
import { locateOffset } from '@/extraction/layout/paragraphs';
import { sliceBox } from '@/extraction/layout/rows';
import type { Box, Paragraph, ScreenLayout, TextLine } from '@/extraction/layout/screen-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

/** A value in the screenshot. `index` and `endIndex` are offsets in `paragraph.text`. */
export interface Entity extends TextSpan {
  text: string;
  paragraph: Paragraph;
  /** The line on which the value starts. */
  line: TextLine;
  /** The estimated frame of the value's part of `line`. */
  frame: Box;
  label: Label | null;
}

export interface LabelledLayout extends ScreenLayout {
  labels: LabelIndex;
}

export function createEntity(
  { labels }: LabelledLayout,
  paragraph: Paragraph,
  { index, endIndex }: TextSpan,
): Entity {
  const { line, lineOffset } = locateOffset(paragraph, index);
  const frame = sliceBox(
    line,
    lineOffset,
    line.text.slice(lineOffset, lineOffset + endIndex - index),
  );
  const text = paragraph.text.slice(index, endIndex);
  return {
    text,
    index,
    endIndex,
    paragraph,
    line,
    frame,
    label: findLabel(labels, paragraph, index),
  };
}

/** Runs `findValues` on each paragraph, and gives each value its position and label. */
export function collectEntities<Value extends TextSpan>(
  layout: LabelledLayout,
  findValues: (paragraph: Paragraph, paragraphIndex: number) => Value[],
): (Entity & Value)[] {
  const entities: (Entity & Value)[] = [];
  layout.paragraphs.forEach((paragraph, paragraphIndex) => {
    findValues(paragraph, paragraphIndex).forEach((value) => {
      entities.push(Object.assign(createEntity(layout, paragraph, value), value));
    });
  });
  return entities;
}

/** Returns the text that each label with `role` introduces: the rest of its paragraph, or a neighbouring cell. */
export function findLabelledTexts(layout: LabelledLayout, role: LabelRole): Entity[] {
  const { termsByParagraph, labelsByLine } = layout.labels;
  return collectEntities(layout, (paragraph) => {
    const { text, tokens, lines } = paragraph;
    const inlineIndexes = (termsByParagraph.get(paragraph) ?? [])
      .filter(({ categories }) => categories.includes(role))
      .flatMap((term) => tokens.find(({ index }) => index >= term.endIndex)?.index ?? []);
    const isLabelledCell = labelsByLine.get(lines[0])?.roles.includes(role);
    const indexes = isLabelledCell ? [0, ...inlineIndexes] : inlineIndexes;
    return indexes.map((index) => ({ index, endIndex: text.length }));
  });
}

export function isOverlapping(first: Entity, second: Entity): boolean {
  return (
    first.paragraph === second.paragraph &&
    first.index < second.endIndex &&
    second.index < first.endIndex
  );
}
