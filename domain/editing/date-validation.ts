import type { DependentFields } from '@/domain/editing/dependent-fields';
import { createFields } from '@/domain/leaves/leaf-fields';
import { getRecurrence } from '@/domain/leaves/recurrence';
import { endsAfter, type DateValue } from '@/domain/time/date-value';

type DateFields = Pick<
  DependentFields,
  'start' | 'end' | 'repeatWeekdays' | 'repeatUntil' | 'mode' | 'departAt' | 'arriveAt'
>;

interface DateError {
  fieldName: keyof DateFields;
  message: string;
}

const ARRIVAL_MESSAGES: Partial<Record<DateFields['mode'], string>> = {
  stay: 'Check-out must be after check-in.',
  car: 'The return must be after the pick-up.',
};

export function isOrdered(start: DateValue | null, end: DateValue | null): boolean {
  return start === null || end === null || endsAfter(end, start);
}

/** Returns the first date that contradicts another, or null when they are consistent. */
export function findDateError(fields: DateFields): DateError | null {
  const { start, end, repeatWeekdays, repeatUntil, mode, departAt, arriveAt } = fields;
  if (!isOrdered(departAt, arriveAt)) {
    const message =
      ARRIVAL_MESSAGES[mode] ?? 'Arrival must be after departure. Check the day and the time zone.';
    return { fieldName: 'arriveAt', message };
  }
  if (start === null && end !== null)
    return { fieldName: 'start', message: 'Choose a start, or clear the end.' };
  if (!isOrdered(start, end))
    return { fieldName: 'end', message: 'It can’t end before it starts.' };
  if (repeatWeekdays.length === 0) return null;
  if (start === null) return { fieldName: 'start', message: 'Choose when the first one starts.' };
  const eventFields = createFields('event', { start, repeatWeekdays, repeatUntil });
  return getRecurrence({ kind: 'event', fields: eventFields }) === null
    ? { fieldName: 'repeatUntil', message: 'Choose a day on or after the first one.' }
    : null;
}
