import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords, removeOtherCommitments } from '@/extraction/extractors/event/event-words';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { addHalfDay, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const MAX_CORRECTION_MINUTES = 3 * 60;
/** Hours in this range are within waking hours as both am and pm. */
const AMBIGUOUS_HOURS = { min: 6, max: 10 };

interface MeridiemGuess {
  isAfternoon: boolean;
  isCertain: boolean;
}

function readCue(text: string): MeridiemGuess | null {
  const words = findEventWords({ tokens: tokenizeText(text) });
  const [isMorning, isEvening] = [words.has('morning'), words.has('evening')];
  return isMorning === isEvening ? null : { isAfternoon: isEvening, isCertain: true };
}

/** The words nearest to the time decide. A table booking without a meal's name is a dinner. */
function findCue(
  { day, time }: EventPlan,
  { text, paragraphs }: ScreenDocument,
): MeridiemGuess | null {
  const cue =
    readCue(time ? `${time.textBefore} ${time.textAfter}` : '') ??
    readCue(removeOtherCommitments(day?.paragraph.text ?? '')) ??
    readCue(removeOtherCommitments(text));
  return (
    cue ??
    (findEventWords(...paragraphs).has('tableBooking')
      ? { isAfternoon: true, isCertain: true }
      : null)
  );
}

/** "6:30" after "5:30pm" is in the same part of the day. */
function readCorrection(morningMinutes: number, previousTime: string | null): MeridiemGuess | null {
  if (previousTime === null) return null;
  const nearMinutes = [morningMinutes, morningMinutes + NOON_MINUTES].find(
    (minutes) => Math.abs(minutes - parseMinutes(previousTime)) <= MAX_CORRECTION_MINUTES,
  );
  return nearMinutes === undefined
    ? null
    : { isAfternoon: nearMinutes >= NOON_MINUTES, isCertain: true };
}

function guessFromContext(
  morningMinutes: number,
  plan: EventPlan,
  document: ScreenDocument,
): MeridiemGuess {
  const hour = Math.floor(morningMinutes / 60);
  if (hour < AMBIGUOUS_HOURS.min) {
    const isDawn = hour >= 4 && findEventWords(...document.paragraphs).has('dawn');
    return { isAfternoon: !isDawn, isCertain: !isDawn };
  }
  const { referenceDate, referenceTime, locale } = document.dateContext;
  const isSocialPlan = plan.source === 'conversation';
  // Outside the United States, a printed "10:30" is on the 24-hour clock.
  if (!isSocialPlan && hour >= 10 && getLocaleRegion(locale) !== 'US')
    return { isAfternoon: false, isCertain: true };
  const cue = findCue(plan, document);
  if (hour > AMBIGUOUS_HOURS.max) return { isAfternoon: false, isCertain: !cue?.isAfternoon };
  const isToday = (plan.day?.date ?? referenceDate) === referenceDate;
  if (isSocialPlan && isToday && morningMinutes < parseMinutes(referenceTime)) {
    return { isAfternoon: true, isCertain: cue?.isAfternoon ?? true };
  }
  // A run or a meeting at 6 or 7 is as likely to be after work.
  if (cue !== null) return { ...cue, isCertain: cue.isAfternoon || hour >= 8 };
  const isEveningHour = isSocialPlan ? morningMinutes <= AMBIGUOUS_HOURS.max * 60 : hour < 9;
  // The evening reading of "9 to 1" would end too late.
  const isAfternoon = isEveningHour && (plan.time?.endTime ?? '') < (hour < 9 ? '12:00' : '10:00');
  return { isAfternoon, isCertain: !isSocialPlan && hour === 10 };
}

/** Returns the time of `mention`, followed by its other reading when am or pm is a guess. */
export function listCandidateTimes(
  mention: DateMention | null,
  plan: EventPlan,
  document: ScreenDocument,
): string[] {
  if (!mention?.time) return [];
  if (!mention.isMeridiemMissing) return [mention.time];
  const morningMinutes = parseMinutes(mention.time) % NOON_MINUTES;
  const { isAfternoon, isCertain } =
    readCorrection(morningMinutes, plan.previousTime) ??
    guessFromContext(morningMinutes, plan, document);
  const time = isAfternoon === mention.time >= '12:00' ? mention.time : addHalfDay(mention.time);
  return isCertain ? [time] : [time, addHalfDay(time)];
}
