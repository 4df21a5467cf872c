import type { LeafDetails, LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatMoney } from '@/domain/money';
import { countPeriodDays } from '@/domain/presentation/leaf-status';
import { formatCount, joinTextParts } from '@/domain/presentation/text-format';
import { formatCalendarDay, formatDateValue } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { formatTimeSince } from '@/domain/time/relative-time';

const CODE_TYPE_LABELS: Record<LeafFields<'code'>['codeType'], string> = {
  discount: 'Discount code',
  wifi: 'Wi-Fi',
  qr: 'QR code',
};

/** A whole day is never "Tomorrow" here, because the status beside it already says so. */
function formatPeriod(period: LeafPeriod, time: TimeContext): string {
  const { start, end } = period;
  if (end !== null && countPeriodDays(period) > 1) {
    return `${formatCalendarDay(start.date, time)} – ${formatCalendarDay(end.date, time)}`;
  }
  return start.time === null ? formatCalendarDay(start.date, time) : formatDateValue(start, time);
}

function formatRecipeSize({ ingredients, steps }: LeafFields<'recipe'>): string {
  return joinTextParts([
    ingredients.length > 0 && formatCount(ingredients.length, 'ingredient'),
    steps.length > 0 && formatCount(steps.length, 'step'),
  ]);
}

function getKeyDetail({ kind, fields }: LeafDetails, locale: string): string | null {
  switch (kind) {
    case 'event':
      return fields.start === null ? fields.venue : null;
    case 'trip':
      return fields.flightNumber;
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
    case 'custom':
      return null;
  }
}

/** Returns "BA 178 · Tomorrow, 8:05 AM", or the import day when there is no detail or date. */
export function getLeafSubtitle(leaf: LeafSummary, time: TimeContext): string {
  const { details, period } = leaf;
  // However long a journey takes, its departure time matters more than its range of days.
  const isJourney = details?.kind === 'trip' && details.fields.mode !== 'stay';
  const text = joinTextParts([
    details && getKeyDetail(details, time.locale),
    period && formatPeriod(isJourney ? { ...period, end: null } : period, time),
  ]);
  return text || `Caught ${formatTimeSince(leaf.importedAt, time)}`;
}
