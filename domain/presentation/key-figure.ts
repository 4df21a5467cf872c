import type { LeafDetails, LeafFields } from '@/domain/leaves/leaf-fields';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { formatMoney } from '@/domain/money';
import { TRIP_WORDING } from '@/domain/presentation/leaf-status';
import { formatCount } from '@/domain/presentation/text-format';
import { formatDay, formatTime, formatTimeZone, hasForeignOffset } from '@/domain/time/date-format';
import { getEndTimestamp, type DateValue, type TimeContext } from '@/domain/time/date-value';

interface KeyFigure {
  label: string;
  value: string;
}

function getDateFigure(
  label: string,
  value: DateValue | null,
  time: TimeContext,
): KeyFigure | null {
  if (value === null) return null;
  return {
    label,
    value: value.time ? formatTime(value.time, time.locale) : formatDay(value, time),
  };
}

function getDayFigure(label: string, value: DateValue | null, time: TimeContext): KeyFigure | null {
  return getDateFigure(label, value && { ...value, time: null }, time);
}

function getEventFigure(start: DateValue | null, time: TimeContext): KeyFigure | null {
  if (!start?.time) return getDateFigure('Starts', start, time);
  const label = hasForeignOffset(start, time.timeZone)
    ? formatTimeZone(start)
    : formatDay(start, time);
  return getDateFigure(label, start, time);
}

/** Gives the next of boarding, departure and arrival. */
function getTripFigure(fields: LeafFields<'trip'>, time: TimeContext): KeyFigure | null {
  const { start, end } = TRIP_WORDING[fields.mode];
  const stage = [
    { label: 'Boards', value: fields.boardingAt },
    { label: start, value: fields.departAt },
    { label: end, value: fields.arriveAt },
  ].find(({ value }) => value !== null && getEndTimestamp(value) > time.now);
  return stage === undefined ? null : getDateFigure(stage.label, stage.value, time);
}

/** Returns the one value that is shown beside the primary action. */
export function getKeyFigure({ kind, fields }: LeafDetails, time: TimeContext): KeyFigure | null {
  switch (kind) {
    case 'event':
      return getEventFigure(getLeafPeriod({ kind, fields })?.start ?? null, time);
    case 'trip':
      return getTripFigure(fields, time);
    case 'product': {
      const price = fields.lastPrice ?? fields.price;
      return price && { label: 'Price', value: formatMoney(price, time.locale) };
    }
    case 'parcel':
      return getDayFigure('Delivery', fields.expectedDate, time);
    case 'recipe':
      return {
        label: 'Made',
        value: fields.madeCount === 0 ? 'Not yet' : formatCount(fields.madeCount, 'time'),
      };
    case 'article':
      return fields.minutes === null
        ? null
        : { label: 'Reading time', value: `${fields.minutes} min` };
    case 'code':
      return getDayFigure('Expires', fields.expiresAt, time);
    case 'place':
    case 'note':
    case 'custom':
      return null;
  }
}
