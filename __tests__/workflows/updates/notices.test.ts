import { HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME, type DraftOptions } from '@/test/leaf-builders';
import { buildChat, importScreen, listAllLeaves } from '@/test/update-builders';

const BOOKED_AT = TEST_TIME.now - 48 * HOUR_MS;
const FLIGHT_FIELDS = {
  flightNumber: 'KL 642',
  bookingReference: 'P4QW7N',
  originCode: 'JFK',
  destinationCode: 'AMS',
  departAt: buildDate('2027-03-10T13:00'),
  arriveAt: buildDate('2027-03-11T02:00', 'Europe/Amsterdam'),
};

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

function importMessage(message: string) {
  context.services.clock.advanceTime(1);
  return importScreen(context, buildChat('Alerts', message), { isReviewed: false });
}

describe.each<[string, DraftOptions, string, object]>([
  [
    'flight',
    { kind: 'trip', fields: FLIGHT_FIELDS },
    'KL 642 is delayed by 1 hour.',
    { departAt: { time: '14:00' }, arriveAt: { time: '03:00' } },
  ],
  [
    'train',
    {
      kind: 'trip',
      fields: { mode: 'train', serviceNumber: '95', departAt: buildDate('2027-03-10T13:00') },
    },
    'Train 95 now departs from track 6.',
    { gate: '6' },
  ],
  [
    'stay',
    {
      kind: 'trip',
      fields: {
        mode: 'stay',
        bookingReference: '7741900',
        departAt: buildDate('2027-03-12'),
        arriveAt: buildDate('2027-03-14'),
      },
    },
    'Your stay 7741900 has been extended until March 16.',
    { departAt: { date: '2027-03-12' }, arriveAt: { date: '2027-03-16' } },
  ],
  [
    'car',
    {
      kind: 'trip',
      fields: {
        mode: 'car',
        bookingReference: 'R55120',
        departAt: buildDate('2027-03-12T09:00'),
        arriveAt: buildDate('2027-03-14T09:00'),
      },
    },
    'Your rental R55120: pick-up is now at 11:30 AM.',
    { departAt: { time: '11:30' }, arriveAt: { time: '09:00' } },
  ],
  [
    'parcel',
    {
      kind: 'parcel',
      fields: { trackingNumber: '1ZA45F120398765432', expectedDate: buildDate('2027-03-12') },
    },
    'Your parcel 1ZA45F120398765432 was delivered.',
    { expectedDate: { date: '2027-03-10' }, isDelivered: true },
  ],
])('a notice about a %s', (_name, plan, message, expectedFields) => {
  it('updates its leaf', async () => {
    await addLeaf(context, { ...plan, capturedAt: BOOKED_AT });

    await importMessage(message);

    expect(await listAllLeaves(context)).toMatchObject([{ fields: expectedFields }]);
  });

  it('has the same effect when it is imported first', async () => {
    await importMessage(message);

    await addLeaf(context, { ...plan, capturedAt: BOOKED_AT });

    expect(await listAllLeaves(context)).toMatchObject([{ fields: expectedFields }]);
  });
});

test('a new check-out day without a time keeps the time', async () => {
  const fields = {
    mode: 'stay',
    bookingReference: '7741900',
    departAt: buildDate('2027-03-12'),
  } as const;
  await addLeaf(context, {
    kind: 'trip',
    fields: { ...fields, arriveAt: buildDate('2027-03-14T11:00') },
    capturedAt: BOOKED_AT,
  });

  await addLeaf(context, {
    kind: 'trip',
    fields: { ...fields, arriveAt: buildDate('2027-03-15') },
  });

  expect(await listAllLeaves(context)).toMatchObject([
    { fields: { arriveAt: { date: '2027-03-15', time: '11:00' } } },
  ]);
});

test('an extension that is captured twice counts once', async () => {
  const dates = { departAt: buildDate('2027-03-12'), arriveAt: buildDate('2027-03-14') };
  await addLeaf(context, {
    kind: 'trip',
    fields: { mode: 'stay', bookingReference: '7741900', ...dates },
  });
  await importMessage('Your stay 7741900 has been extended by one night.');

  await importMessage('Your stay 7741900 has been extended by one night.');

  expect(await listAllLeaves(context)).toMatchObject([
    { fields: { arriveAt: { date: '2027-03-15' } } },
  ]);
});
