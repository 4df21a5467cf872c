import { composePattern } from '@/domain/pattern';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import {
  EVENING_ACTIVITY,
  MORNING_ACTIVITY,
  removeOtherCommitments,
  TABLE_BOOKING,
} from '@/extraction/extractors/event/vocabulary';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const MAX_CORRECTION_MINUTES = 3 * 60;
/** Hours in this range are within waking hours as both am and pm. */
const AMBIGUOUS_HOURS = { min: 6, max: 10 };
const MORNING_CUE = composePattern`${MORNING_ACTIVITY}|\b(?<!good )(?:morning(?![,!])|sunrise|before work)\b`;
const EVENING_CUE = composePattern`${EVENING_ACTIVITY}|\b(?<!good |last )(?:tonight|night|evening|after work|doors|pub|pizza|tacos|tapas|sushi|curry)\b`;

interface MeridiemGuess {
  isAfternoon: boolean;
  isCertain: boolean;
}

function readCue(text: string): MeridiemGuess | null {
  const [isMorning, isEvening] = [MORNING_CUE.test(text), EVENING_CUE.test(text)];
  return isMorning === isEvening ? null : { isAfternoon: isEvening, isCertain: true };
}

/** The words nearest to the time decide. A table booking without a meal's name is a dinner. */
function findCue({ day, time }: EventPlan, { text }: ScreenDocument): MeridiemGuess | null {
  const cue =
    readCue(time ? `${time.textBefore} ${time.textAfter}` : '') ??
    readCue(removeOtherCommitments(day?.paragraph.text ?? '')) ??
    readCue(removeOtherCommitments(text));
  return cue ?? (TABLE_BOOKING.test(text) ? { isAfternoon: true, isCertain: true } : null);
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
    const isDawn = hour >= 4 && /\b(?:sunrise|dawn|early start)\b/i.test(document.text);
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
  // The evening reading of "9 to 1" would run past midnight.
  const isAfternoon = isEveningHour && (plan.time?.endTime ?? '') < '12:00';
  return { isAfternoon, isCertain: !isSocialPlan && hour === 10 };
}

/** Chooses am or pm for a `printedTime` that has neither. */
export function guessMeridiem(
  printedTime: string,
  plan: EventPlan,
  document: ScreenDocument,
): MeridiemGuess {
  const morningMinutes = parseMinutes(printedTime) % NOON_MINUTES;
  return (
    readCorrection(morningMinutes, plan.previousTime) ??
    guessFromContext(morningMinutes, plan, document)
  );
}
