import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import type { MentionedDate } from '@/domain/reminders/reminder-options';
import { createDateValue, getEndTimestamp, type TimeContext } from '@/domain/time/date-value';
import { buildDocument } from '@/extraction/layout/build-document';
import { isCalendarForm, type DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const MAX_DATE_COUNT = 3;

function convertPhrase(phrase: DatePhrase, sourceText: string, timeZone: string): MentionedDate[] {
  if (phrase.date === null) return [];
  const time = phrase.isMeridiemMissing ? null : phrase.time;
  return [
    { value: { date: phrase.date, time, timeZone: phrase.timeZone ?? timeZone }, sourceText },
  ];
}

function listScreenshotDates(screenshot: Screenshot): MentionedDate[] {
  const { dates, dateContext } = buildDocument(screenshot);
  // The day of the capture, without a time, is a heading or a receipt's date rather than a plan.
  return dates
    .filter(({ date, time }) => date !== dateContext.referenceDate || time !== null)
    .flatMap((candidate) => convertPhrase(candidate, candidate.line.text, screenshot.timeZone));
}

/** When the text was typed is unknown, so "tomorrow" and "Friday" do not count. */
function listTypedDates(leaf: Leaf, { now, timeZone, locale }: TimeContext): MentionedDate[] {
  if (!('text' in leaf.fields) || !leaf.editedFields.includes('text')) return [];
  const { date: referenceDate, time: referenceTime } = createDateValue(now, timeZone);
  return leaf.fields.text.split('\n').flatMap((line) =>
    parseDates(line, { referenceDate, referenceTime, timeZone, locale })
      .filter(({ dateForm }) => isCalendarForm(dateForm))
      .flatMap((phrase) => convertPhrase(phrase, line, timeZone)),
  );
}

function parseLeafDates(
  context: WorkflowContext,
  leaf: Leaf,
  screenshots: readonly Screenshot[],
): MentionedDate[] {
  try {
    return [
      ...listTypedDates(leaf, getTimeContext(context)),
      ...screenshots.flatMap(listScreenshotDates),
    ];
  } catch (error) {
    // Import saves a screenshot that breaks a parser as a note, which must still open.
    context.services.logger.logError('parseLeafDates', error);
    return [];
  }
}

/** Returns the soonest future days in the leaf's text, other than the leaf's own start and end. */
export function listMentionedDates(
  context: WorkflowContext,
  leaf: Leaf,
  screenshots: readonly Screenshot[],
): MentionedDate[] {
  const now = context.services.clock.getTime();
  const period = getLeafPeriod(leaf);
  const ownDates = [period?.start.date, period?.end?.date];
  return parseLeafDates(context, leaf, screenshots)
    .filter(({ value }) => getEndTimestamp(value) > now && !ownDates.includes(value.date))
    .sort((first, second) => Date.parse(first.value.date) - Date.parse(second.value.date))
    .filter(({ value }, index, dates) => value.date !== dates[index - 1]?.value.date)
    .slice(0, MAX_DATE_COUNT);
}
