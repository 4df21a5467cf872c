/** Hours since midnight. `endHour` is exclusive. */
export interface TimeWindow {
  startHour: number;
  endHour: number;
  /** The words of the question that gave it. */
  text: string;
}

const HOURS_PER_DAY = 24;
const DAY_PARTS: Record<string, [startHour: number, endHour: number]> = {
  morning: [4, 12],
  lunchtime: [12, 14],
  afternoon: [12, 18],
  evening: [17, HOURS_PER_DAY],
  night: [17, HOURS_PER_DAY],
};
/** A day must precede it, because "quiz night" and "afternoon tea" are names. */
const DAY_PART =
  /(?:(?<=(?:day|tomorrow|tmrw|\b(?:mon|tues?|wed|thu|thurs|fri|sat|sun)) )|\b(?:this|in the|at) )(morning|lunchtime|afternoon|evening|night)\b/;
const CLOCK_TIME =
  /\b(at|around|before|after) (\d\d?)(?::(\d\d))?(?: ?([ap])m\b|(?=\W*$| (?:on|to\w+|this|next|\w+day)\b))/;
/** "At 6" is in the evening, but "at 7" can be either. */
const LATEST_IMPLIED_PM_HOUR = 6;

/** Returns null when the hour can be in the morning or the evening. */
function parseHour(
  [, , hourText, minuteText = '0', meridiem]: RegExpExecArray,
  dayPart: string | undefined,
): number | null {
  const hour = Number(hourText) + Number(minuteText) / 60;
  if (meridiem) return (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (hour >= 12 || dayPart === 'morning') return hour;
  return dayPart || Number(hourText) <= LATEST_IMPLIED_PM_HOUR ? hour + 12 : null;
}

/** Finds "at 3pm", "after 6" or "Saturday morning" in lower-case `text`, and removes all but the day. */
export function extractTimeWindow(text: string): {
  window: TimeWindow | null;
  remainingText: string;
} {
  const remainingText = text.replace(CLOCK_TIME, '').replace(DAY_PART, '');
  const dayPart = DAY_PART.exec(text)?.[1];
  const clockMatch = CLOCK_TIME.exec(text);
  if (clockMatch !== null) {
    const [matchedText, preposition] = clockMatch;
    const hour = parseHour(clockMatch, dayPart);
    if (hour === null)
      return { window: { startHour: 0, endHour: HOURS_PER_DAY, text: '' }, remainingText };
    const startHour = preposition === 'before' ? 0 : hour;
    const endHour = { before: hour, after: HOURS_PER_DAY }[preposition] ?? hour + 1;
    return { window: { startHour, endHour, text: matchedText }, remainingText };
  }
  if (dayPart === undefined) return { window: null, remainingText };
  const [startHour, endHour] = DAY_PARTS[dayPart];
  return { window: { startHour, endHour, text: dayPart }, remainingText };
}
