import { countDaysBetween } from '@/domain/time/date-value';
import { collectEntities } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isCalendarForm, type DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

const MAX_TEXT_LENGTH = 40;
const MAX_DAYS_AHEAD = 120;

/** Reads the short lines of a page again, for the day or the time that the date parser did not find. */
export function findGarbledDates(document: ScreenDocument): DateEntity[] {
  const { dates, dateContext } = document;
  const hasDay = dates.some(
    ({ date, endDate, dateForm, time }) =>
      dateForm !== 'weekday' &&
      date !== null &&
      (time !== null || (endDate ?? date) >= dateContext.referenceDate),
  );
  const hasTime = dates.some(({ time }) => time !== null);
  const isMissingValue = ({ date, dateForm, time }: DatePhrase): boolean => {
    const dayCount =
      date && isCalendarForm(dateForm) ? countDaysBetween(dateContext.referenceDate, date) : -1;
    return (!hasDay && dayCount >= 0 && dayCount <= MAX_DAYS_AHEAD) || (!hasTime && time !== null);
  };
  return collectEntities(document, ({ text, lines }) =>
    (hasDay && hasTime) || text.length > MAX_TEXT_LENGTH || lines[0] === document.emailTimestampLine
      ? []
      : parseDates(text, { ...dateContext, allowsGuesses: true })
          .filter(isMissingValue)
          .map((phrase) => ({ ...phrase, isGarbled: true })),
  );
}
