import type { FieldChange, Leaf, MergeableValue } from '@/domain/leaves/leaf';
import { listCurrentChanges } from '@/domain/leaves/leaf-merge';
import { EVENT_LABELS, getTripLabels } from '@/domain/presentation/field-labels';
import { formatDateValue, formatTime } from '@/domain/time/date-format';
import type { DateValue, TimeContext } from '@/domain/time/date-value';

/** Gives only the time when `other` has the same day and zone, and a time too. */
export function formatDateDifference(
  value: DateValue,
  other: DateValue | null,
  time: TimeContext,
): string {
  const isSameDay = value.date === other?.date && value.timeZone === other.timeZone;
  return isSameDay && value.time !== null && other.time !== null
    ? formatTime(value.time, time.locale)
    : formatDateValue(value, time);
}

function formatValue(
  value: MergeableValue,
  other: MergeableValue | null,
  time: TimeContext,
): string {
  if (typeof value === 'string') return value;
  return formatDateDifference(value, typeof other === 'string' ? null : other, time);
}

/** An added date omits its day when that is the day of `departure`. */
function formatChange(
  { previousValue, value }: FieldChange,
  departure: DateValue | null,
  time: TimeContext,
): string {
  if (previousValue === null) return formatValue(value, departure, time);
  return `${formatValue(previousValue, value, time)} → ${formatValue(value, previousValue, time)}`;
}

/**
 * Describes the last update: replaced values ("Gate B22 → B31"), then added ones ("Seat 22A").
 * The result is not redacted.
 */
export function listChangeTexts(leaf: Leaf, time: TimeContext): string[] {
  const labels: Partial<Record<string, string>> =
    leaf.kind === 'trip' ? getTripLabels(leaf.fields.mode) : EVENT_LABELS;
  const departure = leaf.kind === 'trip' ? leaf.fields.departAt : null;
  const changes = listCurrentChanges(leaf);
  const replacements = changes.filter(({ previousValue }) => previousValue !== null);
  const additions = changes.filter(({ previousValue }) => previousValue === null);
  return [...replacements, ...additions].flatMap((change) => {
    if (change.fieldName === 'ticketImagePath') {
      return change.previousValue === null ? 'Ticket added' : 'New ticket';
    }
    const label = labels[change.fieldName];
    return label === undefined ? [] : `${label} ${formatChange(change, departure, time)}`;
  });
}
