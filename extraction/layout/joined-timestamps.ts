import { composePattern } from '@/domain/pattern';
import type { TextLine } from '@/extraction/layout/screen-document';
import { WEEKDAY_NAME, WORD_BEFORE_STATED_TIME } from '@/extraction/lexicon/date-words';

const MAX_REPLY_MINUTES = 45;
const MAX_NEIGHBOR_LINES = 8;

export const CLOCK = /\d\d?[:.]\d\d(?: ?[ap]m)?/;
/** Read marks are recognised as a few characters of noise. */
const READ_MARKS = /(?: ?[✓✔√/«»vw]{1,3})?/;
export const BARE_CLOCK = composePattern`^${CLOCK}${READ_MARKS}$`;
const TRAILING_CLOCK = composePattern`(?:^| )${CLOCK}${READ_MARKS}$`;
const SENDER_HEADER = composePattern`^(\S+) (?:today|yesterday) at ${CLOCK}$`;
const STATED_TIME = composePattern`(?:${WORD_BEFORE_STATED_TIME}|\b${WEEKDAY_NAME},?|[@:-])${TRAILING_CLOCK}`;

/** Returns the minutes, on the 12-hour clock, of the clock that ends `line`. */
function parseTrailingClock({ text }: TextLine): number | null {
  const [hour, minute] = TRAILING_CLOCK.exec(text)?.[0].match(/\d+/g)?.map(Number) ?? [];
  return hour <= 24 && minute < 60 ? 60 * (hour % 12) + minute : null;
}

/** Two nearby times on the quarter hour can both be proposals. */
function isRoundTime(minutes: number): boolean {
  return minutes % 15 === 0;
}

function hasNearbyTimestamp(clocks: (number | null)[], index: number, minutes: number): boolean {
  const neighbors = [
    ...clocks.slice(Math.max(0, index - MAX_NEIGHBOR_LINES), index),
    ...clocks.slice(index + 1, index + 1 + MAX_NEIGHBOR_LINES),
  ];
  return neighbors.some(
    (other) =>
      other !== null &&
      Math.abs(other - minutes) <= MAX_REPLY_MINUTES &&
      !(isRoundTime(other) && isRoundTime(minutes)),
  );
}

/** Recognition can join a bubble's timestamp to its last line. This removes it from the text. */
export function removeJoinedTimestamps(lines: TextLine[]): TextLine[] {
  const clocks = lines.map(parseTrailingClock);
  return lines.map((line, index) => {
    const minutes = clocks[index];
    if (minutes === null || BARE_CLOCK.test(line.text)) return line;
    const hasOwnTimestamp = BARE_CLOCK.test(lines[index + 1]?.text ?? '');
    const isTimestamp = minutes % 5 !== 0 || hasNearbyTimestamp(clocks, index, minutes);
    if (hasOwnTimestamp || !isTimestamp) return line;
    const senderName = isRoundTime(minutes) ? undefined : SENDER_HEADER.exec(line.text)?.[1];
    if (senderName === undefined && STATED_TIME.test(line.text)) return line;
    return { ...line, text: senderName ?? line.text.replace(TRAILING_CLOCK, '') };
  });
}
