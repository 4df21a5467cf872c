import { getHeight, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow, findLineBeside } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenLayout, TextLine } from '@/extraction/layout/screen-document';
import { LABEL_FILLERS, LABELS, NAME_ROLES, type LabelRole } from '@/extraction/lexicon/labels';
import {
  findTerms,
  isNumberToken,
  removeTerms,
  tokenizeText,
  type Term,
} from '@/extraction/lexicon/lexicon';

const MAX_LABEL_WORD_COUNT = 4;
/** The words other than fillers between a label and its value: 2 in "RSVP to Ana Ruiz by 4 May". */
const MAX_WORD_DISTANCE = 3;
const SENTENCE_END = /[a-z]{4}[.!?]$/i;
const CLAUSE_BREAK = /[!?;·•|]|[a-z]{4}(?<!approx)\. |, | - .*\w|\b(?:but|so)\b/i;

export interface Label {
  roles: LabelRole[];
  /** Where the label is, as seen from its value. */
  position: 'inline' | 'before' | 'above' | 'below';
  /** The words other than fillers between an inline label and its value. 0 for any other label. */
  wordDistance: number;
}

/** The labels of one screenshot. */
export interface LabelIndex {
  termsByParagraph: Map<Paragraph, Term<LabelRole>[]>;
  /** The label of each line that has one in a neighbouring cell. */
  labelsByLine: Map<TextLine, Label>;
}

function countWordsBetween({ tokens }: Paragraph, index: number, endIndex: number): number {
  return tokens.filter(
    (token) => token.index >= index && token.endIndex <= endIndex && !LABEL_FILLERS.has(token.word),
  ).length;
}

/** Returns the roles of a paragraph that is a label without a value, or that ends with one. */
function getOpenRoles(paragraph: Paragraph, terms: Term<LabelRole>[]): LabelRole[] {
  const lastTerm = terms.at(-1);
  if (lastTerm === undefined || SENTENCE_END.test(paragraph.text)) return [];
  const { text, tokens } = paragraph;
  const isShort = tokens.length <= MAX_LABEL_WORD_COUNT && !tokens.slice(1).some(isNumberToken);
  const isOpen = countWordsBetween(paragraph, lastTerm.endIndex, text.length) === 0;
  if (!isOpen || !(isShort || text.endsWith(':'))) return [];
  // "Rex Cinema" ends with a label's word, but is a name.
  const hasName = tokens.some(({ index, word }) => index < terms[0].index && word.length > 2);
  const roles = (isShort ? terms : [lastTerm]).flatMap(({ categories }) => categories);
  const nameRoles = hasName && !text.endsWith(':') ? [] : lastTerm.categories;
  return roles.filter((role) => !NAME_ROLES.includes(role) || nameRoles.includes(role));
}

function isLabelAlone({ text }: TextLine): boolean {
  return removeTerms(LABELS, tokenizeText(text)).every(({ word }) => LABEL_FILLERS.has(word));
}

/** A caption is clearly nearer to the line over it than to the line under it. */
function isCaption(label: TextLine, above: TextLine, below: TextLine | null): boolean {
  const gapBelow = below === null ? Infinity : getVerticalGap(label, below);
  const gapAbove = getVerticalGap(label, above);
  return gapAbove < 1.5 * getHeight(label) && gapAbove + getHeight(label) / 2 < gapBelow;
}

export function createLabelIndex(layout: ScreenLayout): LabelIndex {
  const termsByParagraph = new Map<Paragraph, Term<LabelRole>[]>();
  const rolesByLabelLine = new Map<TextLine, LabelRole[]>();
  for (const paragraph of layout.paragraphs) {
    const terms = findTerms(LABELS, paragraph.tokens);
    termsByParagraph.set(paragraph, terms);
    // One message does not label the next.
    const roles = layout.messages.length > 0 ? [] : getOpenRoles(paragraph, terms);
    if (roles.length > 0) rolesByLabelLine.set(paragraph.lines[paragraph.lines.length - 1], roles);
  }

  const labelsByLine = new Map<TextLine, Label>();
  for (const [line, roles] of rolesByLabelLine) {
    const addLabel = (valueLine: TextLine | null, position: Label['position']): void => {
      if (valueLine === null || labelsByLine.get(valueLine)?.position === 'before') return;
      labelsByLine.set(valueLine, { roles, position, wordDistance: 0 });
    };
    const [above, below] = [findLineAbove(layout, line), findLineBelow(layout, line)];
    const beside = findLineBeside(layout, line);
    if (beside !== null && !isLabelAlone(beside)) addLabel(beside, 'before');
    if (above !== null && !labelsByLine.has(above) && isCaption(line, above, below)) {
      addLabel(above, 'below');
    } else {
      addLabel(below, 'above');
    }
  }
  return { termsByParagraph, labelsByLine };
}

function findInlineLabel(labels: LabelIndex, paragraph: Paragraph, index: number): Label | null {
  const term = labels.termsByParagraph
    .get(paragraph)
    ?.filter(({ endIndex }) => endIndex <= index)
    .at(-1);
  if (term === undefined) return null;
  const gap = paragraph.text.slice(term.endIndex, index);
  // A number between them is the label's own value.
  if (/\d/.test(gap)) return null;
  // A poster can ask its labels as questions: "Where? Elm Hall".
  const isQuestion = term.index === 0 && /^\?+ $/.test(gap);
  if (!isQuestion && CLAUSE_BREAK.test(gap)) return null;
  const wordDistance = countWordsBetween(paragraph, term.endIndex, index);
  if (wordDistance > MAX_WORD_DISTANCE) return null;
  return { roles: term.categories, position: 'inline', wordDistance };
}

/** Returns the label of the value at `index`: before it in its clause, else in a neighbouring cell. */
export function findLabel(labels: LabelIndex, paragraph: Paragraph, index: number): Label | null {
  return (
    findInlineLabel(labels, paragraph, index) ?? labels.labelsByLine.get(paragraph.lines[0]) ?? null
  );
}

/** True when the nearest label has one of `roles`, also with a few words between them. */
export function hasLabel({ label }: { label: Label | null }, ...roles: LabelRole[]): boolean {
  return label !== null && roles.some((role) => label.roles.includes(role));
}

/** True when nothing but filler words separates the value from a label with one of `roles`. */
export function hasDirectLabel(value: { label: Label | null }, ...roles: LabelRole[]): boolean {
  return value.label?.wordDistance === 0 && hasLabel(value, ...roles);
}
