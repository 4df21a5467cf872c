import { createDateValue } from '@/domain/time/date-value';
import { findEntities } from '@/extraction/entities/find-entities';
import { createLabelIndex } from '@/extraction/entities/labels';
import type { ExtractionInput } from '@/extraction/extraction-input';
import { getHeight } from '@/extraction/layout/box';
import { createMessages, isChatLayout, readChatContent } from '@/extraction/layout/chat';
import { markInterfaceText, removeSystemText } from '@/extraction/layout/interface-text';
import {
  isRecognitionNoise,
  joinLineFragments,
  normalizeText,
  removeIcons,
} from '@/extraction/layout/line-repair';
import { groupParagraphs } from '@/extraction/layout/paragraphs';
import {
  createTextBoxes,
  groupRows,
  joinText,
  measureBodyText,
  type TextBox,
} from '@/extraction/layout/rows';
import type { ScreenDocument, ScreenLayout, TextRow } from '@/extraction/layout/screen-document';
import { applyReferenceDate, findEmailTimestamp } from '@/extraction/layout/timestamp';
import { FREQUENT_WORDS } from '@/extraction/lexicon/date-words';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import type { DecisionListener } from '@/extraction/ranking/rank-candidates';

const FOREIGN_LOCALE = /^(?:de|fr|es|it|pt|nl)\b/;
/** Names and picture fragments can look like a few foreign words. */
const MIN_FOREIGN_WORD_LEAD = 3;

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

function readMarkedRows(input: ExtractionInput, context: DateContext): TextBox[][] {
  const boxes = createTextBoxes(input)
    .map((box) => ({ ...box, text: normalizeText(box.text) }))
    .filter((box) => !isRecognitionNoise(box))
    .map(removeIcons);
  return markInterfaceText(groupRows(boxes), input.height / input.width, context);
}

function isForeignText(words: ReadonlySet<string>, locale: string): boolean {
  const countPresent = (list: string[]): number => list.filter((word) => words.has(word)).length;
  const lead = countPresent(FREQUENT_WORDS.foreign) - countPresent(FREQUENT_WORDS.english);
  return lead >= (FOREIGN_LOCALE.test(locale) ? 0 : MIN_FOREIGN_WORD_LEAD);
}

function buildLayout(input: ExtractionInput): ScreenLayout {
  const { timeZone, locale } = input;
  const { date: referenceDate, time: referenceTime } = createDateValue(input.capturedAt, timeZone);
  const captureContext = { referenceDate, referenceTime, timeZone, locale };

  const markedRows = readMarkedRows(input, captureContext);
  const contentRows = createRows(removeSystemText(markedRows).map(joinLineFragments));
  const chat = isChatLayout(contentRows) ? readChatContent(contentRows, captureContext) : null;
  const rows = chat ? createRows(groupRows(chat.lines)) : contentRows;
  const lines = rows.flatMap((row) => row.lines);
  const paragraphs = groupParagraphs(lines);
  const text = joinText(paragraphs, '\n');
  const words = new Set(paragraphs.flatMap(({ tokens }) => tokens.map(({ word }) => word)));
  const emailTimestamp = findEmailTimestamp(lines, captureContext);
  return {
    input,
    lines,
    rows,
    paragraphs,
    text,
    words,
    hasCapitals: /[A-Z]/.test(text),
    messages: chat ? createMessages(paragraphs, chat) : [],
    interfaceRoles: new Set(markedRows.flat().flatMap(({ interfaceRole }) => interfaceRole ?? [])),
    emailTimestampLine: emailTimestamp?.line ?? null,
    dateContext: {
      ...applyReferenceDate(captureContext, emailTimestamp?.date),
      isForeignText: isForeignText(words, locale),
    },
  };
}

export function buildDocument(
  input: ExtractionInput,
  onDecision?: DecisionListener,
): ScreenDocument {
  const layout = buildLayout(input);
  const labelledLayout = { ...layout, labels: createLabelIndex(layout) };
  return { ...labelledLayout, ...findEntities(labelledLayout), onDecision };
}
