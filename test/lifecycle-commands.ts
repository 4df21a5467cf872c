import fc from 'fast-check';

import { createDateValue, type DateValue } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import type { NoticeChange } from '@/domain/updates/notice';
import type { DraftOptions } from '@/test/leaf-builders';

const DRAFT_KINDS = ['event', 'trip', 'note', 'parcel', 'code', 'recipe'] as const;
const LEAF_COMMAND_TYPES = [
  'open',
  'archive',
  'complete',
  'keep',
  'restore',
  'delete',
  'deleteAndUndo',
  'undoUpdate',
] as const;
const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

/** Its dates are relative to the time at which the command runs. */
interface DraftTemplate {
  kind: (typeof DRAFT_KINDS)[number];
  startOffsetHours: number | null;
  durationHours: number | null;
  isDateOnly: boolean;
  repeatWeekdays: number[];
  repeatDayCount: number | null;
  timeZone: string;
}

/** `index` selects one of the existing leaves, modulo their count. */
export type LeafCommand =
  | { type: (typeof LEAF_COMMAND_TYPES)[number]; index: number }
  | { type: 'remind'; index: number; delayHours: number }
  | { type: 'notice'; index: number; change: NoticeChange }
  | { type: 'edit' | 'update'; index: number; template: DraftTemplate };

export type LifecycleCommand =
  | LeafCommand
  | { type: 'import'; template: DraftTemplate }
  | { type: 'restart' }
  | { type: 'advanceTime'; durationMs: number; isAppClosed: boolean }
  | { type: 'setTimeZone'; timeZone: string };

const timeZone = fc.constantFrom(...TIME_ZONES);
const template = fc.record<DraftTemplate>({
  kind: fc.oneof(fc.constantFrom('event', 'trip', 'note'), fc.constantFrom(...DRAFT_KINDS)),
  startOffsetHours: fc.option(fc.integer({ min: -30, max: 150 })),
  durationHours: fc.option(fc.integer({ min: -3, max: 72 }), { freq: 2 }),
  isDateOnly: fc.constantFrom(false, false, true),
  repeatWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 2 }),
  repeatDayCount: fc.option(fc.integer({ min: -1, max: 40 }), { freq: 3 }),
  timeZone,
});

// Whole hours land exactly on the boundaries of the generated leaves. Negative steps set the clock back.
const durationMs = fc.oneof(
  fc.integer({ min: -12, max: 48 }).map((hours) => hours * HOUR_MS),
  fc.constantFrom(-1, 1, HOUR_MS, DAY_MS, 4 * DAY_MS, 20 * DAY_MS, 30 * DAY_MS),
);

export const noticeChangeArbitrary: fc.Arbitrary<NoticeChange> = fc.oneof(
  fc.record({ type: fc.constantFrom('cancellation', 'cancellation', 'reinstatement', 'delivery') }),
  fc.record({
    type: fc.constant('shift'),
    role: fc.constant('start'),
    minutes: fc.integer({ min: 1, max: 3000 }),
  }),
  fc.record({
    type: fc.constant('text'),
    fieldName: fc.constant('gate'),
    value: fc.constantFrom('A1', 'B2'),
  }),
);

const importCommand = fc.record({ type: fc.constant('import'), template });
const clockCommand = fc.record({
  type: fc.constant('advanceTime'),
  durationMs,
  isAppClosed: fc.boolean(),
});
const leafCommand = fc.record({ type: fc.constantFrom(...LEAF_COMMAND_TYPES), index: fc.nat() });

export const commandSequenceArbitrary: fc.Arbitrary<LifecycleCommand[]> = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: importCommand },
    { weight: 4, arbitrary: clockCommand },
    { weight: 4, arbitrary: leafCommand },
    {
      weight: 2,
      arbitrary: fc.record({ type: fc.constantFrom('edit', 'update'), index: fc.nat(), template }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('notice'),
        index: fc.nat(),
        change: noticeChangeArbitrary,
      }),
    },
    fc.record({ type: fc.constant('remind'), index: fc.nat(), delayHours: fc.nat(1200) }),
    fc.record({ type: fc.constant('setTimeZone'), timeZone }),
    fc.record({ type: fc.constant('restart') }),
  ),
  { maxLength: 40, size: 'max' },
);

export function createDraftOptions(draftTemplate: DraftTemplate, now: number): DraftOptions {
  const { kind, startOffsetHours, durationHours, isDateOnly, repeatWeekdays, repeatDayCount } =
    draftTemplate;

  function createDate(hoursAfterStart: number | null): DateValue | null {
    if (startOffsetHours === null || hoursAfterStart === null) return null;
    const timestamp = now + (startOffsetHours + hoursAfterStart) * HOUR_MS;
    const value = createDateValue(timestamp, draftTemplate.timeZone);
    return isDateOnly ? { ...value, time: null } : value;
  }

  const [start, end] = [createDate(0), createDate(durationHours)];
  const repeatUntil = createDate(repeatDayCount && repeatDayCount * 24);
  switch (kind) {
    case 'event':
      return { kind, fields: { start, end, repeatWeekdays, repeatUntil } };
    case 'note':
      return { kind, fields: { deadline: start } };
    case 'trip':
      return { kind, fields: { departAt: start, arriveAt: end } };
    case 'parcel':
      return { kind, fields: { expectedDate: start } };
    case 'code':
      return { kind, fields: { expiresAt: start } };
    default:
      return { kind };
  }
}
