import { composePattern } from '@/domain/pattern';
import { getHeight, isCentered } from '@/extraction/layout/box';
import { BARE_CLOCK, CLOCK, removeJoinedTimestamps } from '@/extraction/layout/joined-timestamps';
import { measureBodyText } from '@/extraction/layout/rows';
import type {
  ChatMessage,
  Paragraph,
  ScreenDocument,
  TextLine,
  TextRow,
} from '@/extraction/layout/screen-document';
import { parseTimestamp } from '@/extraction/layout/timestamp';
import { CONVERSATIONAL_WORD, MESSAGE_RECEIPT } from '@/extraction/lexicon/interface-words';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';

// Distances are in units of the image width.
const HEADER_BOTTOM = 0.33;
const OUTGOING_BUBBLE = { minLeft: 0.2, minRight: 0.72 };
const MIN_INFORMAL_SHARE = 0.18;

const COMPOSER =
  /^\W*(?:imessage|(?:(?:type|write|send) an? |text |rcs |sms |signal )?message(?: [#@]\S+| . (?:sms|rcs))?|aa)\W*$/i;
const SENTENCE = /\S{2}(?: \S{1,30}){2} \S{2}/;
const RECEIPT = composePattern`^(?:${CLOCK}\W+)?${MESSAGE_RECEIPT}(?:\W+(?:at )?(?:${CLOCK}|\w+day))?$`;
const PRESENCE = /^(?:online|typing\W*|last seen .*|active (?:now|.* ago))$/i;
const CONTACT_NAME = /^(?:\P{L}{0,5} )?(\p{L}[\p{L}\d.'-]+(?: [\p{L}&.'-]+){0,3})\P{L}{0,3}$/u;

function isOutgoing({ left, right }: TextLine | Paragraph): boolean {
  return left > OUTGOING_BUBBLE.minLeft && right > OUTGOING_BUBBLE.minRight;
}

export function isConversational({ text }: { text: string }): boolean {
  return text.includes('?') || CONVERSATIONAL_WORD.test(text);
}

function isSentence({ text }: TextLine): boolean {
  return SENTENCE.test(text);
}

/** A "Message" button among others is not a message field. */
function isComposer({ lines }: TextRow): boolean {
  const labels = lines.filter(({ text }) => text.length > 3 || COMPOSER.test(text));
  return labels.length === 1 && labels[0].left < 0.42 && COMPOSER.test(labels[0].text);
}

/** True for informal text in bubbles on both sides, or for a message field below any text. */
export function isChatLayout(rows: TextRow[]): boolean {
  // Only icons, keys and suggested words follow the message field.
  const lastSentenceRowIndex =
    rows.flatMap(({ lines }) => lines.filter(isSentence)).at(-1)?.rowIndex ?? 0;
  if (rows.slice(Math.max(0, lastSentenceRowIndex - 1)).some(isComposer)) return true;
  const bubbles = rows.map((row) => row.lines[0]).filter((line) => !isCentered(line));
  const outgoingBubbles = bubbles.filter((line) => isOutgoing(line) && /[a-z]{2}/i.test(line.text));
  if (outgoingBubbles.length === 0) return false;
  const informalCount = bubbles.filter(isConversational).length;
  const informalOutgoingCount = outgoingBubbles.filter(isConversational).length;
  if (informalCount < Math.max(1, MIN_INFORMAL_SHARE * bubbles.length)) return false;
  return outgoingBubbles.length >= 2 || (informalOutgoingCount === 1 && informalCount >= 2);
}

/** A time alone is a message when a timestamp follows it, or when it has the size of message text. */
function isMessageTimestamp(line: TextLine, row: TextRow, messageHeight: number): boolean {
  if (!BARE_CLOCK.test(line.text)) return false;
  // Nobody proposes 6:22.
  if (/:\d[1-46-9]/.test(line.text)) return true;
  if (row.lines.length > 1)
    return line.index > row.lines[0].index || !BARE_CLOCK.test(row.lines[1].text);
  return isCentered(line) || line.relativeHeight < 0.9 * messageHeight;
}

interface ChatContent {
  /** Without separators, timestamps, receipts and the message field. */
  lines: TextLine[];
  /** The date of each day separator, by its top edge, from top to bottom. */
  separators: { top: number; date: string }[];
}

/** A separator with a time and no day is today's. Unlike a bubble's timestamp, it has space above it. */
function readSeparatorDate(line: TextLine, rows: TextRow[], context: DateContext): string | null {
  const { lines } = rows[line.rowIndex];
  const timestamp =
    isCentered(line) || line !== lines[0] ? parseTimestamp(line.text, context) : null;
  if (timestamp === null) return null;
  const gap = line.top - (rows[line.rowIndex - 1]?.lines[0].bottom ?? 0);
  return (
    timestamp.date ?? (lines.length === 1 && gap > getHeight(line) ? context.referenceDate : null)
  );
}

export function readChatContent(rows: TextRow[], context: DateContext): ChatContent {
  const allLines = rows.flatMap((row) => row.lines);
  const bubbleLines: TextLine[] = [];
  const separators: ChatContent['separators'] = [];
  for (const line of allLines) {
    const date = readSeparatorDate(line, rows, context);
    const isControl = [COMPOSER, RECEIPT, PRESENCE].some((pattern) => pattern.test(line.text));
    if (date) separators.push({ top: line.top, date });
    else if (!isControl) bubbleLines.push({ ...line, text: repairClockDigits(line.text) });
  }
  const sentences = allLines.filter(isSentence);
  const messageLines =
    sentences.length > 0 ? sentences : bubbleLines.filter(({ text }) => !BARE_CLOCK.test(text));
  const messageHeight = measureBodyText(messageLines, (line) => line.relativeHeight);
  const lines = removeJoinedTimestamps(bubbleLines).filter(
    (line) => !isMessageTimestamp(line, rows[line.rowIndex], messageHeight),
  );
  return { lines, separators };
}

/** Returns the paragraphs below the header as messages. A cropped image has no header. */
export function createMessages(
  paragraphs: Paragraph[],
  { separators }: ChatContent,
): ChatMessage[] {
  let separatorIndex = -1;
  return paragraphs
    .filter(
      (paragraph) =>
        paragraph.bottom > HEADER_BOTTOM ||
        isConversational(paragraph) ||
        /\d/.test(paragraph.text),
    )
    .map((paragraph) => {
      while (separators[separatorIndex + 1]?.top < paragraph.top) separatorIndex++;
      const side = isOutgoing(paragraph) ? 'outgoing' : 'incoming';
      return { paragraph, side, sentDate: separators[separatorIndex]?.date ?? null };
    });
}

/** Returns the name in a chat's header. */
export function findContactName({ messages, paragraphs }: ScreenDocument): string | null {
  if (messages.length === 0) return null;
  const names = paragraphs
    .filter(({ bottom }) => bottom <= HEADER_BOTTOM)
    .map(({ text }) => CONTACT_NAME.exec(text)?.[1]);
  return names.find((name) => name !== undefined && !isConversational({ text: name })) ?? null;
}
