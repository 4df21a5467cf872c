import { createDateValue } from '@/domain/time/date-value';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { getHeight } from '@/extraction/layout/box';
import { createMessages, isChatLayout, readChatContent } from '@/extraction/layout/chat';
import { isRecognitionNoise, removeSystemInterface } from '@/extraction/layout/interface-noise';
import {
  joinLineFragments,
  normalizeText,
  removeIcons,
  splitMergedCells,
} from '@/extraction/layout/line-repair';
import { findLineAtOffset, groupParagraphs } from '@/extraction/layout/paragraphs';
import { createTextBoxes, groupRows, joinText, measureBodyText } from '@/extraction/layout/rows';
import type { TextBox } from '@/extraction/layout/rows';
import type {
  ChatMessage,
  DateCandidate,
  Paragraph,
  ScreenDocument,
  TextRow,
} from '@/extraction/layout/screen-document';
import { findEmailTimestamp } from '@/extraction/layout/timestamp';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

function createRows(boxRows: TextBox[][]): TextRow[] {
  const bodyTextHeight = measureBodyText(boxRows.flat(), getHeight);
  let index = 0;
  return boxRows.map((boxes, rowIndex) => ({
    text: joinText(boxes, ' '),
    lines: boxes.map((box) => ({
      ...box,
      relativeHeight: getHeight(box) / bodyTextHeight,
      index: index++,
      rowIndex,
    })),
  }));
}

function readContentRows(input: ExtractionInput): TextRow[] {
  const boxes = createTextBoxes(input)
    .map((box) => ({ ...box, text: normalizeText(box.text) }))
    .filter((box) => !isRecognitionNoise(box))
    .map(removeIcons);
  const rows = removeSystemInterface(groupRows(boxes), input.height / input.width).map(
    joinLineFragments,
  );
  return createRows(rows.map((row, index) => splitMergedCells(row, rows[index - 1])));
}

/** Text from an earlier day is read from the start of that day. */
function applyReferenceDate(context: DateContext, date: string | null | undefined): DateContext {
  return !date || date === context.referenceDate
    ? context
    : { ...context, referenceDate: date, referenceTime: '00:00' };
}

/** A number that answers "what time" is an hour, as it is in the question "7?". */
function markTimeAnswer(text: string, previousText: string): string {
  return /^\d\d?(?:\.\d\d)?$/.test(text) && /\bwhat time\b|^when\b/i.test(previousText)
    ? `${text}?`
    : text;
}

function findDateCandidates(
  paragraphs: Paragraph[],
  messages: ChatMessage[],
  context: DateContext,
): DateCandidate[] {
  const sentDates = new Map(messages.map(({ paragraph, sentDate }) => [paragraph, sentDate]));
  // A chat's header can name a day, as in "Sunday Runners".
  const sources = messages.length > 0 ? [...sentDates.keys()] : paragraphs;
  return sources.flatMap((paragraph, index) =>
    parseDates(
      markTimeAnswer(paragraph.text, sources[index - 1]?.text ?? ''),
      applyReferenceDate(context, sentDates.get(paragraph)),
    ).map((phrase) => ({
      ...phrase,
      paragraph,
      line: findLineAtOffset(paragraph, phrase.index),
    })),
  );
}

export function buildDocument(input: ExtractionInput): ScreenDocument {
  const { timeZone, locale } = input;
  const capture = createDateValue(input.capturedAt, timeZone);
  const captureContext = {
    referenceDate: capture.date,
    referenceTime: capture.time,
    timeZone,
    locale,
  };

  const contentRows = readContentRows(input);
  const chat = isChatLayout(contentRows) ? readChatContent(contentRows, captureContext) : null;
  const rows = chat ? createRows(groupRows(chat.lines)) : contentRows;
  const lines = rows.flatMap((row) => row.lines);
  const paragraphs = groupParagraphs(rows);
  const messages = chat ? createMessages(paragraphs, chat) : [];

  const emailTimestamp = findEmailTimestamp(lines, captureContext);
  const dateContext = applyReferenceDate(captureContext, emailTimestamp?.date);
  const dates = findDateCandidates(paragraphs, messages, dateContext).filter(
    ({ line }) => line !== emailTimestamp?.line,
  );

  const text = joinText(paragraphs, '\n');
  const words = new Set(text.toLowerCase().match(/[a-z]+/g));
  const hasCapitals = /[A-Z]/.test(text);
  return { input, lines, rows, paragraphs, text, words, hasCapitals, messages, dates, dateContext };
}
