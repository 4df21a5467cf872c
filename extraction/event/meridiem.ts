import type { EventPlan } from '@/extraction/event/event-plan';
import { EVENING_ACTIVITY, MORNING_ACTIVITY } from '@/extraction/event/vocabulary';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';
import { composePattern } from '@/extraction/parsers/pattern';

const MAX_CORRECTION_MINUTES = 3 * 60;
/** Hours in this range are within waking hours as both am and pm. */
const AMBIGUOUS_HOURS = { min: 6, max: 10 };
const MORNING_CUE = composePattern`${MORNING_ACTIVITY}|\b(?<!good )(?:morning(?![,!])|sunrise)\b`;
const EVENING_CUE = composePattern`${EVENING_ACTIVITY}|\b(?<!good |last )(?:tonight|night|evening|after work|doors|pub)\b`;

interface MeridiemGuess {
  isAfternoon: boolean;
  isCertain: boolean;
}

function readCue(text: string): MeridiemGuess | null {
  const [isMorning, isEvening] = [MORNING_CUE.test(text), EVENING_CUE.test(text)];
  return isMorning === isEvening ? null : { isAfternoon: isEvening, isCertain: true };
}

/** Chooses am or pm for a `printedTime` that has neither. */
export function guessMeridiem(
  printedTime: string,
  plan: EventPlan,
  document: ScreenDocument,
): MeridiemGuess {
  const isSocialPlan = plan.source === 'conversation';
  const morningMinutes = parseMinutes(printedTime) % NOON_MINUTES;
  const hour = Math.floor(morningMinutes / 60);
  if (plan.previousTime !== null) {
    const previousMinutes = parseMinutes(plan.previousTime);
    const nearMinutes = [morningMinutes, morningMinutes + NOON_MINUTES].find(
      (minutes) => Math.abs(minutes - previousMinutes) <= MAX_CORRECTION_MINUTES,
    );
    if (nearMinutes !== undefined)
      return { isAfternoon: nearMinutes >= NOON_MINUTES, isCertain: true };
  }
  if (hour < AMBIGUOUS_HOURS.min) {
    const isDawn = hour >= 4 && /\b(?:sunrise|dawn|early start)\b/i.test(document.text);
    return { isAfternoon: !isDawn, isCertain: !isDawn };
  }
  const { referenceDate, referenceTime, locale } = document.dateContext;
  const isToday = (plan.day?.date ?? referenceDate) === referenceDate;
  const cue =
    readCue(plan.time?.paragraph.text ?? '') ??
    readCue(plan.day?.paragraph.text ?? '') ??
    readCue(document.text);
  // Outside the United States, a printed "10:30" is on the 24-hour clock.
  const is24Hour = !isSocialPlan && hour >= 10 && getLocaleRegion(locale) !== 'US';
  if (hour > AMBIGUOUS_HOURS.max || is24Hour)
    return { isAfternoon: false, isCertain: is24Hour || !cue?.isAfternoon };
  const hasMorningPassed = isSocialPlan && isToday && morningMinutes < parseMinutes(referenceTime);
  if (hasMorningPassed) return { isAfternoon: true, isCertain: cue?.isAfternoon ?? true };
  // A run or a meeting at 6 or 7 is as likely to be after work.
  if (cue !== null) return { ...cue, isCertain: cue.isAfternoon || hour >= 8 };

  return { isAfternoon: isSocialPlan || hour < 9, isCertain: !isSocialPlan && hour === 10 };
}
