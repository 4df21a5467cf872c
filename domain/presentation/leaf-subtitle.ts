import type { LeafDetails, LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatMoney } from '@/domain/money';
import { countPeriodDays } from '@/domain/presentation/leaf-status';
import { formatCount, joinTextParts, truncateText } from '@/domain/presentation/text-format';
import { formatAbsoluteDate, formatCalendarDay, formatDateValue } from '@/domain/time/date-format';
import { getStartTimestamp, type TimeContext } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { formatTimeSince } from '@/domain/time/relative-time';
import { isJourney } from '@/domain/trips/trip-mode';

const MAX_EXCERPT_LENGTH = 32;
const MAX_EXCERPT_LINE_COUNT = 8;
const BULLET = /^[-•*] /;
const AMOUNT = /[A-Z]{0,3}[$€£₹¥]\d(?:[\d.,]*\d)?/g;

const CODE_TYPE_LABELS: Record<LeafFields<'code'>['codeType'], string> = {
  discount: 'Discount code',
  wifi: 'Wi-Fi',
  qr: 'QR code',
};

/** Says "Tomorrow" only while the status beside it counts hours, and so does not say it too. */
export function formatPeriod(period: LeafPeriod, time: TimeContext): string {
  const { start, end } = period;
  if (end !== null && countPeriodDays(period) > 1) {
    return `${formatCalendarDay(start.date, time)} – ${formatCalendarDay(end.date, time)}`;
  }
  const hasCountdown = start.time !== null && getStartTimestamp(start) - time.now <= DAY_MS;
  return hasCountdown ? formatDateValue(start, time) : formatAbsoluteDate(start, time);
}

/** Returns the start of `text` on one line, without the lines that `title` already shows. */
function formatExcerpt(text: string, title: string): string {
  const lines = text
    .split('\n', MAX_EXCERPT_LINE_COUNT)
    .map((line) => line.trim().replace(BULLET, ''));
  const excerpt = joinTextParts(lines.filter((line) => !title.includes(line)));
  return truncateText(excerpt, MAX_EXCERPT_LENGTH);
}

/** Returns the amount of money in `text`, or null when it has none or several. */
function findOnlyAmount(text: string): string | null {
  const amounts = [...new Set(text.match(AMOUNT))];
  return amounts.length === 1 ? amounts[0] : null;
}

function formatRecipeSize({ ingredients, steps }: LeafFields<'recipe'>): string {
  return joinTextParts([
    ingredients.length > 0 && formatCount(ingredients.length, 'ingredient'),
    steps.length > 0 && formatCount(steps.length, 'step'),
  ]);
}

function getKeyDetail({ kind, fields }: LeafDetails, title: string, locale: string): string | null {
  switch (kind) {
    case 'event':
      return fields.start === null ? fields.venue : null;
    case 'trip':
      return fields.flightNumber ?? fields.serviceNumber;
    case 'place':
      return fields.address;
    case 'product': {
      const price = fields.lastPrice ?? fields.price;
      return price && formatMoney(price, locale);
    }
    case 'parcel':
      return fields.carrier;
    case 'recipe':
      return formatRecipeSize(fields);
    case 'article':
      return fields.minutes === null ? null : `${fields.minutes} min read`;
    case 'code':
      return CODE_TYPE_LABELS[fields.codeType];
    case 'note':
      return fields.deadline ? findOnlyAmount(fields.text) : formatExcerpt(fields.text, title);
    case 'custom':
      return formatExcerpt(fields.text, title);
  }
}

/** Returns "BA 178 · Tomorrow, 8:05 AM", or the import day when there is no detail or date. */
export function getLeafSubtitle(leaf: LeafSummary, time: TimeContext): string {
  const { details, period, recurrence } = leaf;
  // However long a journey takes, its departure time matters more than its range of days.
  const journey = details?.kind === 'trip' && isJourney(details.fields) ? details.fields : null;
  const ticketHolder = journey?.ticketImagePath ? journey.passengerName : null;
  const detail = details && getKeyDetail(details, leaf.title, time.locale);
  const date = period && formatPeriod(journey ? { ...period, end: null } : period, time);
  const text = joinTextParts([detail, date, ticketHolder, recurrence && 'Weekly']);
  return text || `Caught ${formatTimeSince(leaf.importedAt, time)}`;
}
