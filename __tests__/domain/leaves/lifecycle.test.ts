import { getLeafState } from '@/domain/leaves/lifecycle';
import { DAY_MS } from '@/domain/time/duration';
import {
  buildDate,
  buildEventOptions,
  buildLeaf,
  TEST_TIME,
  type LeafOptions,
} from '@/test/leaf-builders';

// New York's clocks go forward on 14 March 2027 and back on 7 November 2027.
const DATED_CASES: [string, LeafOptions, string, string][] = [
  [
    'a timed event',
    buildEventOptions('2027-03-12T20:00', '2027-03-12T23:30'),
    '03-13T01:00',
    '03-13T04:30',
  ],
  ['an event with no end', buildEventOptions('2027-03-12T20:00'), '03-13T01:00', '03-13T03:00'],
  [
    'an event that ends at its start',
    buildEventOptions('2027-03-12T20:00', '2027-03-12T20:00'),
    '03-13T01:00',
    '03-13T03:00',
  ],
  [
    'an event past midnight',
    buildEventOptions('2027-03-12T22:00', '2027-03-12T02:00'),
    '03-13T03:00',
    '03-13T07:00',
  ],
  ['an all-day event', buildEventOptions('2027-03-12'), '03-12T05:00', '03-13T05:00'],
  [
    'a multi-day event',
    buildEventOptions('2027-03-19', '2027-03-21'),
    '03-19T04:00',
    '03-22T04:00',
  ],
  [
    'an all-day event with an earlier end',
    buildEventOptions('2027-03-19', '2027-03-02'),
    '03-19T04:00',
    '03-20T04:00',
  ],
  [
    'an event in another zone',
    buildEventOptions('2027-03-12T20:00', undefined, 'Asia/Kolkata'),
    '03-12T14:30',
    '03-12T16:30',
  ],
  [
    'an event across the start of DST',
    buildEventOptions('2027-03-14T01:00'),
    '03-14T06:00',
    '03-14T08:00',
  ],
  [
    'an event in the skipped hour',
    buildEventOptions('2027-03-14T02:30'),
    '03-14T07:30',
    '03-14T09:30',
  ],
  [
    'an event in the repeated hour',
    buildEventOptions('2027-11-07T01:30'),
    '11-07T05:30',
    '11-07T07:30',
  ],
  ['an event on the 23-hour day', buildEventOptions('2027-03-14'), '03-14T05:00', '03-15T04:00'],
  ['an event on the 25-hour day', buildEventOptions('2027-11-07'), '11-07T04:00', '11-08T05:00'],
  [
    'an overnight flight',
    {
      kind: 'trip',
      fields: {
        departAt: buildDate('2027-03-12T21:30'),
        arriveAt: buildDate('2027-03-13T09:35', 'Europe/London'),
      },
    },
    '03-13T02:30',
    '03-13T09:35',
  ],
  [
    'a flight across the date line',
    {
      kind: 'trip',
      fields: {
        departAt: buildDate('2027-03-20T19:00', 'Pacific/Auckland'),
        arriveAt: buildDate('2027-03-20T11:00', 'America/Los_Angeles'),
      },
    },
    '03-20T06:00',
    '03-20T18:00',
  ],
  [
    'a flight with no arrival',
    { kind: 'trip', fields: { departAt: buildDate('2027-03-13T21:30') } },
    '03-14T02:30',
    '03-15T02:30',
  ],
  [
    'a flight with only a boarding time',
    {
      kind: 'trip',
      fields: { departAt: buildDate('2027-03-11'), boardingAt: buildDate('2027-03-11T20:50') },
    },
    '03-12T01:50',
    '03-13T05:00',
  ],
  [
    'a flight with only a date',
    { kind: 'trip', fields: { departAt: buildDate('2027-03-11') } },
    '03-11T05:00',
    '03-13T05:00',
  ],
  [
    'a parcel across the start of DST',
    { kind: 'parcel', fields: { expectedDate: buildDate('2027-03-13') } },
    '03-13T05:00',
    '03-16T04:00',
  ],
  [
    'a parcel across the end of DST',
    { kind: 'parcel', fields: { expectedDate: buildDate('2027-11-06T14:00') } },
    '11-06T04:00',
    '11-09T05:00',
  ],
  [
    'a code with an expiry time',
    { kind: 'code', fields: { expiresAt: buildDate('2027-03-12T18:00') } },
    '03-12T23:00',
    '03-12T23:00',
  ],
  [
    'a code with an expiry date',
    { kind: 'code', fields: { expiresAt: buildDate('2027-11-07') } },
    '11-08T05:00',
    '11-08T05:00',
  ],
];

describe.each(DATED_CASES)('%s', (_name, options, dueTime, archiveTime) => {
  const leaf = buildLeaf(options);
  const dueWindowStartAt = Date.parse(`2027-${dueTime}Z`) - DAY_MS;
  const archiveAt = Date.parse(`2027-${archiveTime}Z`);

  it('becomes due exactly 24 hours before dueAt', () => {
    expect(getLeafState(leaf, dueWindowStartAt - 1)).toBe('pending');
    expect(getLeafState(leaf, dueWindowStartAt)).toBe('due');
  });

  it('is archived exactly at archiveAt', () => {
    expect(getLeafState(leaf, archiveAt - 1)).toBe('due');
    expect(getLeafState(leaf, archiveAt)).toBe('archived');
  });
});

describe('undated leaves', () => {
  it.each(['note', 'event', 'trip', 'parcel'] as const)(
    'archives a %s exactly 30 days of elapsed time after it was opened',
    (kind) => {
      const leaf = buildLeaf({ kind });
      const archiveAt = Date.parse('2027-04-09T15:00Z');

      expect(getLeafState(leaf, archiveAt - 1)).toBe('pending');
      expect(getLeafState(leaf, archiveAt)).toBe('archived');
    },
  );

  it.each(['place', 'product', 'recipe', 'article', 'code', 'custom'] as const)(
    'never archives a %s by time',
    (kind) => expect(buildLeaf({ kind }).archiveAt).toBeNull(),
  );

  it('never archives a note in a custom branch by time', () => {
    expect(buildLeaf({ kind: 'note', branchId: 'a-custom-branch' }).archiveAt).toBeNull();
  });

  it('archives a note in the built-in note branch by time', () => {
    expect(buildLeaf({ kind: 'note', branchId: 'note' }).archiveReason).toBe('inactive');
  });
});

describe('manual changes', () => {
  const { now } = TEST_TIME;

  it('archives a leaf at manuallyArchivedAt', () => {
    const leaf = buildLeaf({ ...buildEventOptions('2027-06-01'), manuallyArchivedAt: now });

    expect(leaf).toMatchObject({ archiveAt: now, archiveReason: 'manual' });
  });

  it('keeps a restored past event pending for 30 days', () => {
    const leaf = buildLeaf({
      ...buildEventOptions('2027-03-01'),
      lastOpenedAt: 0,
      restoredAt: now,
    });

    expect(leaf).toMatchObject({ dueAt: null, archiveAt: now + 30 * DAY_MS });
  });

  it('extends a restored past event when it is opened later', () => {
    const lastOpenedAt = now + DAY_MS;
    const leaf = buildLeaf({ ...buildEventOptions('2027-03-01'), lastOpenedAt, restoredAt: now });

    expect(leaf.archiveAt).toBe(lastOpenedAt + 30 * DAY_MS);
  });

  it('applies the event rule to a restored event with a future date', () => {
    const leaf = buildLeaf({ ...buildEventOptions('2027-03-12T20:00'), restoredAt: now });

    expect(leaf.archiveAt).toBe(Date.parse('2027-03-13T03:00Z'));
  });
});
