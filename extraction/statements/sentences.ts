import { memoizeByObject } from '@/domain/memoize-function';
import type { TimeRole } from '@/domain/updates/notice';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { getHeight } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ChatMessage, Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import type { Act, Stance } from '@/extraction/lexicon/statement-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { listClauses, type Clause } from '@/extraction/statements/clauses';
import { findLastRole, readStances, type StatedValue } from '@/extraction/statements/stated-values';

const MAX_LABEL_LENGTH = 30;
/** In units of the image width. */
const MAX_INDENT = 0.05;
const SENTENCE_BOUNDARY =
  /(?<=[.!?;] )(?<!\b(?:dr|mrs?|ms|st|approx|est|dep|arr)\. )(?<!no\. (?=\d{3}))/i;
const UNFINISHED_TEXT =
  /(?:,|\b(?:to|at|on|for|from|by|until|is|has|been|be|now|the|your|and|of|was|will))$/i;
/** The tabs of a list of bookings: "Upcoming", "Past", "Cancelled". */
const TAB_LABEL = /^(?:upcoming|active|past|completed|all)$/i;
const SECTION_HEADING =
  /^(?:your )?(?:(?<former>previous|original|old)|new|updated|revised) (?:itinerary|flight|train|journey|schedule|details|booking|reservation|appointment|stay)/i;
/** The numbers in "your seat moved to 18H" and "gate 4, not 7" are not hours. */
const DETAIL_NUMBER = /\b(?:gate|platform|track|seat)\b[^.]*(?<! at) \d\d?h?$/i;
const TIME_OFFSET = /^(?:with)?in .*(?:min|hour)|later$/i;

/** `index` and `endIndex` are offsets in its sentence. */
interface DateSpan extends TextSpan {
  entity: DateEntity;
  /** True for "an hour later", which the date parser counts from now, but a sentence from the plan. */
  isOffset: boolean;
}

export type StatedDate = DateSpan & StatedValue;

export interface Sentence {
  /** A table cell starts with its label. */
  text: string;
  clauses: Clause[];
  acts: Set<Act>;
  dates: StatedDate[];
  isQuestion: boolean;
  isCell: boolean;
  paragraph: Paragraph;
  side: ChatMessage['side'] | null;
  sentDate: string;
  /** The part that it is in, on a page that prints the plan as it was and as it is. */
  section: Stance | null;
  /** The last role that it or a heading above it names. */
  headingRole: TimeRole | null;
}

function findLabel(document: ScreenDocument, { lines, text }: Paragraph): string | null {
  if (document.messages.length > 0 || lines.length > 2 || /[a-z]{2}[.!?]$/i.test(text)) return null;
  const label = [findLineBefore(document, lines[0]), findLineAbove(document, lines[0])]
    .flatMap((neighbor) => document.paragraphs.filter((other) => other.lines.at(-1) === neighbor))
    .find((other) => other.text.length <= MAX_LABEL_LENGTH && !/[\d.!?]|: /.test(other.text));
  return label?.text.replace(/:?$/, ': ') ?? null;
}

function isContinuation(document: ScreenDocument, upper: Paragraph, lower: Paragraph): boolean {
  if (Math.abs(upper.left - lower.left) > MAX_INDENT || /[.!?]$/.test(upper.text)) return false;
  if (document.messages.length > 0) return lower.top - upper.bottom < getHeight(lower.lines[0]) / 2;
  const isLowerCase = document.hasCapitals && /^(?:[a-z]|[AP]M\b)/.test(lower.text);
  return isLowerCase || UNFINISHED_TEXT.test(upper.text);
}

/** Groups the paragraphs that a short line or a change of font has split within a sentence. */
function listPassages(document: ScreenDocument): Paragraph[][] {
  const { messages, rows, emailTimestampLine } = document;
  const paragraphs = messages.map(({ paragraph }) => paragraph);
  const passages: Paragraph[][] = [];
  for (const paragraph of paragraphs.length > 0 ? paragraphs : document.paragraphs) {
    const [line] = paragraph.lines;
    const isTab = rows[line.rowIndex].lines.some(({ text }) => TAB_LABEL.test(text));
    if (isTab || line === emailTimestampLine) continue;
    const previous = passages.at(-1)?.at(-1);
    if (previous && isContinuation(document, previous, paragraph)) passages.at(-1)?.push(paragraph);
    else passages.push([paragraph]);
  }
  return passages;
}

function readSentence(
  text: string,
  spans: DateSpan[],
  previous: Sentence | undefined,
): Omit<Sentence, 'isCell' | 'paragraph' | 'side' | 'sentDate'> {
  const clauses = listClauses(
    text,
    spans.filter(({ isOffset }) => !isOffset),
  );
  const heading = SECTION_HEADING.exec(text);
  // A section is a table, so running text ends it.
  const openSection = text.endsWith('.') ? null : (previous?.section ?? null);
  return {
    text,
    clauses,
    acts: new Set(clauses.flatMap(({ acts }) => [...acts])),
    dates: readStances(clauses, spans),
    isQuestion: text.includes('?'),
    section: heading ? (heading.groups?.former ? 'former' : 'current') : openSection,
    headingRole:
      findLastRole(clauses.flatMap(({ tokens }) => tokens)) ?? previous?.headingRole ?? null,
  };
}

function readSentences(document: ScreenDocument): Sentence[] {
  const passages = listPassages(document);
  // The lock screen lists the newest notification first.
  if (document.interfaceRoles.has('lockScreen')) passages.reverse();
  const sentences: Sentence[] = [];
  for (const passage of passages) {
    const [paragraph] = passage;
    const message = document.messages.find((other) => other.paragraph === paragraph);
    const label = passage.length === 1 ? findLabel(document, paragraph) : null;
    const text = (label ?? '') + passage.map((part) => part.text).join(' ');
    const dates = document.dates
      .filter((entity) => passage.includes(entity.paragraph))
      .map((entity) => {
        const offset = text.lastIndexOf(entity.paragraph.text);
        const isOffset = TIME_OFFSET.test(entity.text);
        return {
          entity,
          isOffset,
          index: offset + entity.index,
          endIndex: offset + entity.endIndex,
        };
      })
      .filter(
        ({ endIndex, entity }) => entity.date || !DETAIL_NUMBER.test(text.slice(0, endIndex)),
      );
    let offset = 0;
    for (const { length } of maskSpans(text, dates).split(SENTENCE_BOUNDARY)) {
      const spans = dates
        .map((date) => ({ ...date, index: date.index - offset, endIndex: date.endIndex - offset }))
        .filter(({ index }) => index >= 0 && index < length);
      sentences.push({
        ...readSentence(text.slice(offset, offset + length).trimEnd(), spans, sentences.at(-1)),
        isCell: label !== null,
        paragraph,
        side: message?.side ?? null,
        sentDate: message?.sentDate ?? document.dateContext.referenceDate,
      });
      offset += length;
    }
  }
  return sentences;
}

/** Returns the sentences and table cells of a document from the oldest to the newest, without timestamps. */
export const listSentences = memoizeByObject(readSentences);
