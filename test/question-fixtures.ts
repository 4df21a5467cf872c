import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';

const ITINERARY_LINES = ['New York to London, BA 178, seat 22A', 'London to Athens, BA 632'];
const EVENING_HOURS = [2, 3, 4, 5, 6].map((day) => ({ day, open: '18:00', close: '23:00' }));
const DAYTIME_HOURS = [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:00', close: '15:00' }));

function buildNote(title: string, lines: string[]): DraftOptions & { lines: string[] } {
  return { kind: 'note', title, fields: { text: lines.join('\n') }, lines };
}

/** Dated around the test time, Wednesday 10 March 2027. */
const DRAFTS: (DraftOptions & { lines?: string[] })[] = [
  {
    kind: 'trip',
    title: 'New York to London',
    lines: ITINERARY_LINES,
    fields: {
      flightNumber: 'BA 178',
      bookingReference: 'K7Q2ZD',
      originName: 'New York',
      originCode: 'JFK',
      destinationName: 'London',
      destinationCode: 'LHR',
      departAt: buildDate('2027-03-16T08:05'),
      arriveAt: buildDate('2027-03-16T19:45', 'Europe/London'),
      boardingAt: buildDate('2027-03-16T07:25'),
      gate: 'B31',
      seat: '22A',
    },
  },
  {
    kind: 'trip',
    title: 'London to Athens',
    lines: ITINERARY_LINES,
    fields: {
      flightNumber: 'BA 632',
      originName: 'London',
      destinationName: 'Athens',
      departAt: buildDate('2027-04-02T11:00', 'Europe/London'),
    },
  },
  {
    kind: 'trip',
    title: 'Boston to Zürich',
    fields: {
      originName: 'Boston',
      destinationName: 'Zürich',
      departAt: buildDate('2027-01-05T21:00'),
      seat: '9C',
    },
  },
  {
    kind: 'trip',
    title: 'The Hoxton',
    fields: {
      mode: 'stay',
      destinationName: 'London',
      bookingReference: 'HX4471',
      departAt: buildDate('2027-03-17'),
      arriveAt: buildDate('2027-03-20'),
    },
  },
  {
    kind: 'event',
    title: 'Dinner at Lupa',
    lines: ['Sam', 'Dinner tomorrow?', 'Lupa at 8, table is under Okafor'],
    fields: { start: buildDate('2027-03-11T20:00'), venue: 'Lupa, 170 Thompson St' },
  },
  { kind: 'event', title: 'Dinner at Nopa', fields: { start: buildDate('2027-02-20T19:00') } },
  {
    kind: 'event',
    title: 'Harbour Lights Festival',
    lines: ['Harbour Lights Festival', 'Doors open 4pm', 'Tickets from $35', 'No dogs allowed'],
    fields: { start: buildDate('2027-03-12'), end: buildDate('2027-03-14'), venue: 'Pier 17' },
  },
  {
    kind: 'place',
    title: 'Lupa',
    fields: { address: '170 Thompson St', phoneNumber: '+1 212 555 0142', hours: EVENING_HOURS },
  },
  {
    kind: 'place',
    title: 'Golden Gate Bakery',
    fields: { address: '1029 Grant Ave', hours: DAYTIME_HOURS },
  },
  {
    kind: 'product',
    title: 'Leather Chelsea Boot',
    fields: { price: { minorUnits: 14900, currency: 'USD' } },
  },
  {
    kind: 'product',
    title: 'Wooden train set',
    fields: { price: { minorUnits: 3500, currency: 'USD' } },
  },
  {
    kind: 'parcel',
    title: 'Fernwood order',
    fields: {
      carrier: 'UPS',
      trackingNumber: '1Z999AA10123456784',
      expectedDate: buildDate('2027-03-13'),
    },
  },
  {
    kind: 'recipe',
    title: 'Sunday lemon pancakes',
    fields: {
      ingredients: ['200 g flour', '2 lemons'],
      steps: ['Whisk everything.', 'Fry for 3 minutes.'],
    },
  },
  {
    kind: 'code',
    title: '20% off at Joe’s',
    fields: { codeText: 'SPRING20', expiresAt: buildDate('2027-03-31') },
  },
  buildNote('Flat', ['Flat', 'Gate code', '4412', 'Bins go out on Thursday']),
  buildNote('Parked on level 3', ['Parked on level 3']),
  buildNote('Dentist', ['Dentist', 'Bring the form', '24 March, 3pm']),
];

export async function createQuestionContext(): Promise<TestContext> {
  const context = await createTestContext(PRO_SETTINGS);
  for (const draft of DRAFTS) await addLeaf(context, draft);
  return context;
}
