import { getPrefix, getSuffix, type EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords, removeOtherCommitments } from '@/extraction/extractors/event/event-words';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { addHalfDay, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

/** The evidence for pm that each hour from 12 to 11 gives on its own. A negative score is for am. */
const HOUR_SCORES = {
  conversation: [9, 9, 9, 9, 6, 6, 1, 1, 0.5, 0.5, 0.5, -4],
  page: [9, 9, 9, 9, 6, 6, 1, 2, 0.5, -1, -2, -4],
};
const MIN_CERTAIN_SCORE = 2;
/** The score of "dinner". "Run" has its negative, which leaves 6 and 7 uncertain. */
const ACTIVITY_SCORE = 2.5;
const DECISIVE_SCORE = 7;
const MAX_CORRECTION_MINUTES = 3 * 60;
const LATE_MORNING_MINUTES = 11 * 60;
const WEEKLY_WORD = /\bevery\b|[a-z]days\b/i;

type TimeChoice = Pick<EventPlan, 'source' | 'day' | 'time'>;

/** Returns 1 for evening words and -1 for morning words. Those nearest to the time decide. */
function readActivitySign({ day, time }: TimeChoice, document: ScreenDocument): number {
  const texts = [
    time && `${getPrefix(time)} ${getSuffix(time)}`,
    day?.paragraph.text,
    document.text,
  ];
  for (const text of texts) {
    const words = findEventWords({ tokens: tokenizeText(removeOtherCommitments(text ?? '')) });
    const sign = Number(words.has('evening')) - Number(words.has('morning'));
    if (sign !== 0) return sign;
  }
  return Number(findEventWords(...document.paragraphs).has('tableBooking'));
}

/** Returns 1 or -1 when a conversation settles it: "6:30" after "5:30pm", or a morning that has passed. */
function readConversationSign(
  morningMinutes: number,
  { day, time }: TimeChoice,
  document: ScreenDocument,
): number {
  const { referenceDate, referenceTime } = document.dateContext;
  const previousTime = document.dates
    .filter(
      (date) => date.time && !date.isMeridiemMissing && date.line.index <= (time?.line.index ?? 0),
    )
    .at(-1)?.time;
  const isNearPrevious = (minutes: number): boolean =>
    !!previousTime && Math.abs(minutes - parseMinutes(previousTime)) <= MAX_CORRECTION_MINUTES;
  if (isNearPrevious(morningMinutes)) return -1;
  const isToday =
    (day?.date ?? referenceDate) === referenceDate && !WEEKLY_WORD.test(document.text);
  const isPast =
    isToday && morningMinutes < Math.min(parseMinutes(referenceTime), LATE_MORNING_MINUTES);
  return Number(isPast || isNearPrevious(morningMinutes + NOON_MINUTES));
}

/** Returns the plan's time, followed by its other interpretation when am or pm is a guess. */
export function listTimeInterpretations(plan: TimeChoice, document: ScreenDocument): string[] {
  if (!plan.time?.time) return [];
  const { time, endTime, isMeridiemMissing } = plan.time;
  if (!isMeridiemMissing) return [time];
  const morningMinutes = parseMinutes(time) % NOON_MINUTES;
  const hour = Math.floor(morningMinutes / 60);
  let score = HOUR_SCORES[plan.source][hour] + ACTIVITY_SCORE * readActivitySign(plan, document);
  if (findEventWords(...document.paragraphs).has('dawn') && hour >= 4) score -= DECISIVE_SCORE;
  // The evening interpretation of "9 to 1" would end too late.
  if (endTime !== null && endTime >= (hour < 9 ? '12:00' : '10:00')) score -= 1.5;
  if (plan.source === 'conversation')
    score += DECISIVE_SCORE * readConversationSign(morningMinutes, plan, document);
  // Outside the United States, a printed "10:30" is on the 24-hour clock.
  else if (hour >= 10 && getLocaleRegion(document.input.locale) !== 'US') score -= DECISIVE_SCORE;
  const [morningTime, eveningTime] = [time, addHalfDay(time)].sort();
  const interpretation = score >= 0 ? eveningTime : morningTime;
  return Math.abs(score) >= MIN_CERTAIN_SCORE
    ? [interpretation]
    : [interpretation, addHalfDay(interpretation)];
}
