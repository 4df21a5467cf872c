import { locateDate } from '@/domain/leaves/date-location';
import type { Leaf } from '@/domain/leaves/leaf';
import { listChangedFields } from '@/domain/leaves/leaf-edit';
import { getFieldLabels } from '@/domain/presentation/leaf-facts';
import { formatDateValue, formatTime } from '@/domain/time/date-format';
import { dateValueSchema, type DateValue, type TimeContext } from '@/domain/time/date-value';
import { getFieldValue, PLAN_KINDS } from '@/domain/updates/plan-fields';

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

type ChangedValue = string | DateValue;

/** The values that matter most to a traveller come first. */
const LEADING_FIELDS = ['gate', 'seat', 'terminal', 'departAt', 'boardingAt', 'arriveAt'];

function getChangedValue(leaf: Leaf, fieldName: string): ChangedValue | null {
  const value = getFieldValue(leaf, fieldName);
  if (typeof value === 'string') return value;
  const date = dateValueSchema.safeParse(value).data;
  return date ? locateDate(date, fieldName, leaf.fields) : null;
}

function formatValue(value: ChangedValue, other: ChangedValue | null, time: TimeContext): string {
  if (typeof value === 'string') return value;
  return formatDateDifference(value, typeof other === 'string' ? null : other, time);
}

function listStatusTexts(previous: Leaf, leaf: Leaf): string[] {
  if (previous.cancelledAt === null && leaf.cancelledAt !== null) return ['Cancelled'];
  if (previous.cancelledAt !== null && leaf.cancelledAt === null) return ['No longer cancelled'];
  const isDelivered = getFieldValue(leaf, 'isDelivered') && !getFieldValue(previous, 'isDelivered');
  return isDelivered ? ['Delivered'] : [];
}

/**
 * Describes an update: a new status, replaced values ("Gate B22 → B31"), then added ones
 * ("Seat 22A"). The result is not redacted.
 */
export function listChangeTexts(previous: Leaf, leaf: Leaf, time: TimeContext): string[] {
  if (!PLAN_KINDS.includes(leaf.kind)) return [];
  const labels: Partial<Record<string, string>> = {
    ...getFieldLabels(leaf),
    trackingUrl: undefined,
  };
  const changedNames = listChangedFields({ original: previous, edited: leaf });
  const names = [...new Set([...LEADING_FIELDS, ...changedNames])].filter((name) =>
    changedNames.includes(name),
  );
  const isAdded = (name: string): boolean => getChangedValue(previous, name) === null;

  function formatChange(name: string): string[] {
    const [previousValue, value] = [getChangedValue(previous, name), getChangedValue(leaf, name)];
    if (name === 'ticketImagePath') return [previousValue === null ? 'Ticket added' : 'New ticket'];
    if (labels[name] === undefined || value === null) return [];
    // An added time omits its day when that is the day of departure.
    const text = formatValue(value, previousValue ?? getChangedValue(previous, 'departAt'), time);
    const previousText =
      previousValue === null ? '' : `${formatValue(previousValue, value, time)} → `;
    return [`${labels[name]} ${previousText}${text}`];
  }

  const orderedNames = [...names.filter((name) => !isAdded(name)), ...names.filter(isAdded)];
  return [...listStatusTexts(previous, leaf), ...orderedNames.flatMap(formatChange)];
}
