import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import {
  isDeliveredParcel,
  type Coordinates,
  type LeafDetails,
  type LeafFields,
  type LeafKind,
} from '@/domain/leaves/leaf-fields';
import { getEventEndAt, getLeafPeriod } from '@/domain/leaves/leaf-period';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { getOpeningStatusText } from '@/domain/opening-hours';
import { formatRepeatWeekdays } from '@/domain/presentation/event-period-text';
import { getFieldLabels, listLeafFacts, type LeafFact } from '@/domain/presentation/leaf-facts';
import { getLeaveAt, getTravelMinutes } from '@/domain/reminders/travel-time';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import { createDateValue, getStartTimestamp, type TimeContext } from '@/domain/time/date-value';
import { describeRoute, formatDuration } from '@/domain/trips/trip-route';
import type { Intent } from '@/question/intents';

export interface AnswerContext extends TimeContext {
  /** The device's last known position, from which travel times are estimated. */
  position: Coordinates | null;
}

type OptionalFact = Omit<LeafFact, 'value'> & { value: string | null };

/** Facts that are computed from fields. A trip's `leaveAt` is always reported as missing. */
const DERIVED_FIELD_NAMES: Partial<Record<LeafKind, string[]>> = {
  event: ['leaveAt', 'duration'],
  trip: ['route', 'duration', 'leaveAt'],
  place: ['openingStatus'],
};

function listEventFacts(leaf: LeafOfKind<'event'>, context: AnswerContext): OptionalFact[] {
  const { now, position, timeZone, locale } = context;
  const { repeatWeekdays } = leaf.fields;
  const summary = redactLeaf(leaf, { now, isPro: true });
  const leaveAt = getLeaveAt(summary, position);
  const period = getLeafPeriod(leaf);
  const isTimed = period?.start.time && period.end?.time;
  return [
    {
      fieldName: 'leaveAt',
      label: `Leave by, for ${getTravelMinutes(summary, position)} min of travel`,
      value:
        leaveAt === null ? null : formatAbsoluteDate(createDateValue(leaveAt, timeZone), context),
    },
    {
      fieldName: 'duration',
      label: 'Lasts',
      value: isTimed
        ? formatDuration(getEventEndAt(period) - getStartTimestamp(period.start))
        : null,
    },
    {
      fieldName: 'repeats',
      label: 'Repeats',
      value: repeatWeekdays.length > 0 ? formatRepeatWeekdays(repeatWeekdays, locale) : null,
    },
  ];
}

function formatEndpoint(name: string | null, code: string | null): string | null {
  return name && code ? `${name} (${code})` : (name ?? code);
}

function listTripFacts(fields: LeafFields<'trip'>, time: TimeContext): OptionalFact[] {
  const origin = formatEndpoint(fields.originName, fields.originCode);
  const destination = formatEndpoint(fields.destinationName, fields.destinationCode);
  return [
    { fieldName: 'route', label: 'From', value: origin },
    { fieldName: 'route', label: fields.mode === 'stay' ? 'Where' : 'To', value: destination },
    { fieldName: 'duration', label: 'Lasts', value: describeRoute(fields, time).duration },
  ];
}

function listDerivedFacts(leaf: Leaf, context: AnswerContext): OptionalFact[] {
  if (leaf.kind === 'event') return listEventFacts(leaf, context);
  if (leaf.kind === 'trip') return listTripFacts(leaf.fields, context);
  if (isDeliveredParcel(leaf)) {
    return [{ fieldName: 'deliveryStatus', label: 'Status', value: 'Delivered' }];
  }
  if (leaf.kind !== 'place' || leaf.fields.hours.length === 0) return [];
  const value = getOpeningStatusText(leaf.fields.hours, context);
  return [{ fieldName: 'openingStatus', label: 'Right now', value }];
}

/** True when the leaf has a field for `intent`, even an empty one. */
export function hasIntentField(leaf: LeafDetails, { fieldNames }: Intent): boolean {
  const labels = getFieldLabels(leaf);
  return fieldNames.some(
    (name) => name in labels || DERIVED_FIELD_NAMES[leaf.kind]?.includes(name),
  );
}

/** Returns the facts of `fieldNames` in that order, without empty or repeated values. */
export function listAnswerFacts(
  leaf: Leaf,
  fieldNames: string[],
  context: AnswerContext,
): LeafFact[] {
  const facts = [...listLeafFacts(leaf, context), ...listDerivedFacts(leaf, context)].filter(
    (fact): fact is LeafFact => fact.value !== null,
  );
  const latestPrice = facts.find(({ fieldName }) => fieldName === 'lastPrice')?.value;
  return fieldNames
    .flatMap((name) => facts.filter(({ fieldName }) => fieldName === name))
    .filter(({ fieldName, value }) => fieldName !== 'price' || value !== latestPrice);
}
