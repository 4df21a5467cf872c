import { HOUR_MS } from '@/domain/time/duration';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { TEST_TIME } from '@/test/leaf-builders';
import { buildChat, importScreen, listAllLeaves } from '@/test/update-builders';

const FLIGHT = [
  '# Your booking is confirmed',
  'Booking reference | > P4QW7N',
  'Flight | > KL 642',
  'Date | > Wed, March 10, 2027',
  'Depart | > New York (JFK) 6:00 PM',
  'Arrive | > Amsterdam (AMS) 7:00 AM +1',
].join('\n');
const DINNER = buildChat('Ines', 'Dinner at Olmo on Friday at 7pm?', '> Yes, booked');
const PARCEL = [
  '# Your order has shipped',
  'Carrier | > UPS',
  'Tracking number | > 1ZA45F120398765432',
  'Estimated delivery | > Friday, March 12',
].join('\n');

/** Returns the fields and status of the plan's leaf before and after the second screenshot. */
async function importBoth(planSketch: string, noticeSketch: string) {
  const context = await createTestContext(PRO_SETTINGS);
  await importScreen(context, planSketch, { capturedAt: TEST_TIME.now - 2 * HOUR_MS });
  const [plan] = await listAllLeaves(context);
  await importScreen(context, noticeSketch);
  const result = (await listAllLeaves(context)).find(({ id }) => id === plan.id);
  const [before, after] = [plan, result].map((leaf) => ({
    ...leaf?.fields,
    cancelledAt: leaf?.cancelledAt,
  }));
  return { before, after };
}

test.each([
  'Your extra bag on KL 642 has been cancelled.',
  'We have cancelled your insurance for booking P4QW7N.',
  'Your parking reservation for flight KL 642 is cancelled.',
  'Your suitcase on KL 642 is delayed by 4 hours.',
  'Your taxi for flight KL 642 has been moved to 2:15 PM.',
  'Your escort for flight KL 642 has been moved to 3:30 PM.',
  'Your seat on KL 642 has been cancelled.',
  'To leave earlier, you can switch KL 642 to 1:00 PM.',
])('"%s" leaves the flight as it is', async (message) => {
  const { before, after } = await importBoth(FLIGHT, buildChat('Alerts', message));

  expect(after).toEqual(before);
});

test.each([
  "Grandpa's flight to Amsterdam was cancelled",
  'Her flight to Amsterdam was moved to 9:00 PM',
  'My flight to Amsterdam got cancelled',
  'Last year your flight to Amsterdam was cancelled',
])('a friend’s "%s" leaves the user’s flight as it is', async (message) => {
  const { before, after } = await importBoth(
    FLIGHT,
    buildChat('Ines', message, '> oh what a pain'),
  );

  expect(after).toEqual(before);
});

test('the user’s own "my flight" is the user’s flight', async () => {
  const chat = buildChat('Ines', '> My flight to Amsterdam got cancelled', 'oh what a pain');

  const { after } = await importBoth(FLIGHT, chat);

  expect(after.cancelledAt).toBe(TEST_TIME.now);
});

test.each([
  'Due to fog your flight KL 642 has been cancelled.',
  'We regret to tell you that KL 642 is cancelled.',
  'Your connection KL 642 was cancelled. Choose a new flight to replace KL 642.',
  'Snow has forced the cancellation of flight KL 642.',
  'The airline has cancelled your flight KL 642.',
])('"%s" cancels the flight', async (message) => {
  const { after } = await importBoth(FLIGHT, buildChat('Alerts', message));

  expect(after.cancelledAt).toBe(TEST_TIME.now);
});

test.each([
  'The plumber cancelled',
  'My bus is delayed by 20 minutes',
  'The final was postponed to Sunday',
  'Can we move our call to 3?',
  "Leo's dinner on Friday got cancelled",
  'I was going to cancel but I feel fine now',
  'My cousin moved to Denver',
  "Leo can't make it Friday",
])('"%s" leaves the dinner with that friend as it is', async (message) => {
  const { before, after } = await importBoth(DINNER, buildChat('Ines', message, '> ok'));

  expect(after).toEqual(before);
});

test('a change with a reason still moves the dinner', async () => {
  const chat = buildChat('Ines', 'My shift got moved, can we make it 8?', '> ok');

  const { after } = await importBoth(DINNER, chat);

  expect(after).toMatchObject({ start: { time: '20:00' } });
});

test('another correspondent’s dinner on the same day is another plan', async () => {
  const chat = buildChat('Grandpa', 'Dinner on Friday is cancelled', '> ok');

  const { before, after } = await importBoth(DINNER, chat);

  expect(after).toEqual(before);
});

test('the same carrier’s parcel from another sender is another parcel', async () => {
  const chat = buildChat('UPS', 'Your package from Petco was delivered.');

  const { before, after } = await importBoth(PARCEL, chat);

  expect(after).toEqual(before);
});
