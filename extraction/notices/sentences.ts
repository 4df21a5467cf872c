import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { getHeight } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ChatMessage, Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { applyReferenceDate } from '@/extraction/layout/timestamp';
import { createPhrasePattern } from '@/extraction/lexicon/lexicon';
import {
  CONDITION_WORDS,
  NEUTRAL_PHRASES,
  POLITE_CONDITIONS,
} from '@/extraction/lexicon/notice-words';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';

const MAX_LABEL_LENGTH = 30;
const SENTENCE_BOUNDARY =
  /(?<=[.!?;])(?<!\b(?:[ap]\.m|dr|mr|mrs|ms|st|no|approx|est|dep|arr|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\.) |(?<=cancell?ed),? (?=(?:and|so|but) (?:we|you)\b)/i;
const UNFINISHED_TEXT =
  /(?:,|\b(?:to|at|on|for|from|by|until|is|has|been|be|now|the|your|and|of|was|will))$/i;
const CONDITION = createPhrasePattern(CONDITION_WORDS);
/** "Cancelled free of charge" is a policy, but "was cancelled free of charge" is a fact. */
const PAST_PASSIVE = /\b(?:was|been) (?=\w+ed\b)/;
const IGNORED_PHRASE = createGlobalPattern(
  composePattern`(?<!${PAST_PASSIVE})${createPhrasePattern(NEUTRAL_PHRASES)}|${createPhrasePattern(POLITE_CONDITIONS)}`,
);
/** The tabs of a list of bookings: "Upcoming", "Past", "Cancelled". */
const TAB_LABEL = /^(?:upcoming|active|past|completed|all)$/i;

export interface Sentence {
  /** What it states: without conditions and neutral phrases. A table cell starts with its label. */
  text: string;
  printedText: string;
  /** True for a table cell that has a label. */
  isCell: boolean;
  side: ChatMessage['side'] | null;
  dateContext: DateContext;
}

function findLabelText(document: ScreenDocument, { lines: [line] }: Paragraph): string | null {
  const label = [findLineBefore(document, line), findLineAbove(document, line)]
    .flatMap((neighbor) => document.paragraphs.filter(({ lines }) => lines.at(-1) === neighbor))
    .find(({ text }) => text.length <= MAX_LABEL_LENGTH && !/[\d.!?]|: /.test(text));
  return label?.text ?? null;
}

function removeConditions(text: string): string {
  const statedText = text.replace(IGNORED_PHRASE, '~');
  const conditionIndex = statedText.search(CONDITION);
  if (conditionIndex === -1) return statedText;
  // "It will be cancelled if you do not pay" depends on its condition too.
  return statedText.slice(0, conditionIndex).replace(/\b(?:will|would) be cancel.*/i, '');
}

/** Joins the paragraphs that a short line or a change of font has split within a sentence. */
function listPassages(document: ScreenDocument): { paragraph: Paragraph; text: string }[] {
  const { messages, paragraphs, rows, emailTimestampLine } = document;
  const passages: { paragraph: Paragraph; text: string }[] = [];
  for (const paragraph of messages.length > 0
    ? messages.map((message) => message.paragraph)
    : paragraphs) {
    const [line] = paragraph.lines;
    if (
      line === emailTimestampLine ||
      rows[line.rowIndex].lines.some(({ text }) => TAB_LABEL.test(text))
    )
      continue;
    const previous = passages.at(-1);
    const isInSameBubble =
      messages.length === 0 ||
      paragraph.top - (previous?.paragraph.bottom ?? 0) < getHeight(line) / 2;
    const isLowerCase =
      isInSameBubble && document.hasCapitals && /^(?:[a-z]|[AP]M\b)/.test(paragraph.text);
    const isContinuation =
      previous !== undefined &&
      Math.abs(previous.paragraph.left - paragraph.left) < 0.05 &&
      (UNFINISHED_TEXT.test(previous.text) || (isLowerCase && !/[.!?]$/.test(previous.text)));
    if (isContinuation) previous.text += ` ${paragraph.text}`;
    else passages.push({ paragraph, text: paragraph.text });
  }
  // The lock screen lists the newest notification first.
  return document.interfaceRoles.has('lockScreen') ? passages.reverse() : passages;
}

/** Returns the sentences and table cells of `document` in reading order, without timestamps. */
export function listSentences(document: ScreenDocument): Sentence[] {
  return listPassages(document).flatMap(({ paragraph, text }) => {
    const message = document.messages.find((candidate) => candidate.paragraph === paragraph);
    const isValue = !message && paragraph.lines.length <= 2 && !/[a-z]{2}[.!?]$/.test(text);
    const label = isValue ? findLabelText(document, paragraph) : null;
    const texts =
      label === null ? text.split(SENTENCE_BOUNDARY) : [`${label.replace(/:$/, '')}: ${text}`];
    return texts.map((printedText) => ({
      text: removeConditions(printedText),
      printedText,
      isCell: label !== null,
      side: message?.side ?? null,
      dateContext: applyReferenceDate(document.dateContext, message?.sentDate),
    }));
  });
}
