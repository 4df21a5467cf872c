import type { UncertainField } from '@/domain/leaves/draft';
import type { DateValue } from '@/domain/time/date-value';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';

const MAX_LABEL_LENGTH = 60;

interface DateLabels {
  label: RegExp;
  /** Labels of dates with another meaning. The label that is nearest to a date decides. */
  otherLabel: RegExp;
}

/** Returns the texts that may label `candidate`, nearest first. */
function listLabelTexts(document: ScreenDocument, candidate: DateEntity): string[] {
  const { line, paragraph, index } = candidate;
  const textAbove = findLineAbove(document, line)?.text ?? '';
  return [
    paragraph.text.substring(index - MAX_LABEL_LENGTH, index),
    findLineBefore(document, line)?.text ?? '',
    // A line with a number has its own value, so it does not label the next line.
    /\d/.test(textAbove) ? '' : textAbove,
  ].map((text) => text.slice(-MAX_LABEL_LENGTH));
}

/** Returns the first candidate that has a day and follows `label`, in or beside or below its line. */
export function findLabelledDate(
  document: ScreenDocument,
  { label, otherLabel }: DateLabels,
): DateEntity | null {
  const isLabelled = (candidate: DateEntity): boolean => {
    const labelText = listLabelTexts(document, candidate).find(
      (text) => label.test(text) || otherLabel.test(text),
    );
    return label.test(labelText?.split(otherLabel).at(-1) ?? '');
  };
  return (
    document.dates.find((candidate) => candidate.date !== null && isLabelled(candidate)) ?? null
  );
}

export interface DateField {
  value: DateValue | null;
  uncertainFields: UncertainField[];
}

/** Converts a deadline to a field. A range gives its last day. */
export function createDeadlineField(
  document: ScreenDocument,
  fieldName: string,
  candidate: DateEntity | null,
): DateField {
  if (!candidate?.date) return { value: null, uncertainFields: [] };
  const value = {
    date: candidate.endDate ?? candidate.date,
    time: candidate.endTime ?? candidate.time,
    timeZone: candidate.timeZone ?? document.input.timeZone,
  };
  const alternatives = candidate.alternativeDates.map((date) => ({ ...value, date }));
  const isUncertain =
    alternatives.length > 0 ||
    (isNamedForm(candidate.dateForm) && document.input.isCaptureTimeEstimated);
  return {
    value,
    uncertainFields: isUncertain ? [{ fieldName, sourceText: candidate.text, alternatives }] : [],
  };
}
