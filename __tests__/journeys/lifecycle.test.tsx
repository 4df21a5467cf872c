import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { DAY_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { TEST_TIME } from '@/test/leaf-builders';
import { findLeafCard, listLeafCardTitles, queryLeafCard } from '@/test/leaf-card-queries';
import { enterText, pressControl, renderApp, restartApp } from '@/test/render-app';
import { createInputFromText } from '@/test/screen-text';

const CONFIRMATION = `
  # Your trip is confirmed
  Booking reference: K7Q2ZD

  ## Friday 12 March 2027 | > BA 178
  # 21:30 | > # 09:35 +1
  New York (JFK) | > London (LHR)

  ## Saturday 13 March 2027 | > BA 634
  # 12:15 | > # 18:00
  London (LHR) | > Athens (ATH)

  ## Saturday 20 March 2027 | > BA 943
  # 12:00 | > # 17:00
  Athens (ATH) | > New York (JFK)`;

const BOARDING_PASS = `
  ^ ## Boarding pass
  # JFK | > # LHR
  ~ PASSENGER
  Alex Morgan
  ~ FLIGHT | ~ DATE | ~ BOARDING
  BA 178 | 12 MAR | 20:45
  ~ GATE | ~ SEAT | ~ GROUP
  B22 | 22A | 3`;

const GATE_CHANGE = `
  # Gate change
  Flight BA 178 from JFK to LHR on 12 March
  + now departs from gate B31.`;

const CHAT = `
  Dinner Fri 7:30?
  > Sounds good
  actually make it 8
  > See you then`;

const NOTE = `
  # Paint colours for the hall
  Setting Plaster on the walls
  Slipper Satin on the woodwork`;

const BILL = `
  # Brightline Energy
  Your March bill is ready

  ~ Account number | > ~ 4410 2287
  Statement date | > Mar 1, 2027
  ## Amount due | > ## $86.40
  Due date | > Mar 15, 2027
  Pay at brightline.example.com/pay`;

const NEWSLETTER = `
  # Maple Grove Elementary
  March newsletter

  ## Dates to remember
  Fri, March 5 - Picture Day
  Thu, March 11 - PTA meeting, 6:30 PM
  March 15-19 - Book Fair
  Thu, March 25 - Spring Concert, 7:00 PM`;

const WEEKLY_CLASS = `
  # Beginners Pottery
  Thursdays 6–8pm, March 4 – April 22
  Clay Corner Studio
  41 Mill Street, Brooklyn, NY 11201`;

const SAVE_BUTTON_NAME = /^(?:Save |Update leaf$)/;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
  await renderApp(context);
});

function setTime(time: number | string): Promise<void> {
  return act(async () => context.services.clock.setTime(time));
}

async function openReview(
  text: string,
  capturedAt = context.services.clock.getTime(),
): Promise<void> {
  const { lines, width, height } = createInputFromText(text);
  await act(async () => addScreenshot(context.services, { lines, width, height, capturedAt }));
  await pressControl('Catch');
}

async function saveReview(): Promise<void> {
  await pressControl(SAVE_BUTTON_NAME);
  await waitFor(() => expect(screen.queryByRole('button', { name: SAVE_BUTTON_NAME })).toBeNull());
}

async function importScreenText(text: string, capturedAt?: number): Promise<void> {
  await openReview(text, capturedAt);
  await saveReview();
}

function listReminderTimes(type: Reminder['type']): number[] {
  const { scheduledReminders } = context.services.notifier;
  return scheduledReminders
    .filter((reminder) => reminder.type === type)
    .map(({ fireAt }) => fireAt);
}

function expectCardTitles(expectedTitles: string[]): Promise<void> {
  return waitFor(() => expect(listLeafCardTitles()).toEqual(expectedTitles));
}

/** Checks the card 1 ms before `instant`, and that it leaves Home at `instant`. */
async function expectArchivedAt(
  title: string,
  instant: number | string,
  lastStatus: RegExp,
): Promise<void> {
  await setTime(new Date(instant).getTime() - 1);
  expect(await findLeafCard(title)).toHaveTextContent(lastStatus);
  await setTime(instant);
  await waitFor(() => expect(queryLeafCard(title)).toBeNull());
}

test('a three-leg booking takes a boarding pass and a gate change, and each leg is archived on landing', async () => {
  const legTitles = ['New York to London', 'London to Athens', 'Athens to New York'];
  await importScreenText(CONFIRMATION);
  await expectCardTitles(legTitles);

  await setTime('2027-03-12T09:00-05:00');
  await importScreenText(BOARDING_PASS);
  await setTime('2027-03-12T17:29:59.999-05:00');
  expect(screen.queryByRole('button', { name: /^Ticket for/ })).toBeNull();
  await setTime('2027-03-12T17:30-05:00');
  expect(
    await screen.findByRole('button', { name: /^Ticket for .*Gate B22, Seat 22A/ }),
  ).toBeVisible();

  await importScreenText(GATE_CHANGE);
  expect(
    await screen.findByRole('button', { name: /^Ticket for .*Gate B31, Seat 22A/ }),
  ).toBeVisible();
  await expectCardTitles(legTitles);

  await expectArchivedAt(legTitles[0], '2027-03-13T09:35Z', /Lands in 1 minute/);
  await expectArchivedAt(legTitles[1], '2027-03-13T16:00Z', /Lands in 1 minute/);
  await expectArchivedAt(legTitles[2], '2027-03-20T21:00Z', /Lands in 1 minute/);
  await pressControl('The ground', 'tab');
  await expectCardTitles([...legTitles].reverse());
});

test('a chat captured on Wednesday and imported on Thursday becomes an event on Friday at 20:00', async () => {
  await setTime('2027-03-11T09:00-05:00');
  await importScreenText(CHAT, Date.parse('2027-03-10T18:00-05:00'));
  expect(await findLeafCard('Dinner')).toHaveTextContent(/Fri, Mar 12, 8:00 PM/);

  const leaveAt = Date.parse('2027-03-12T19:20-05:00');
  await setTime(leaveAt - 1);
  expect(screen.getByText('Leave around 7:20 PM')).toBeVisible();
  await setTime(leaveAt);
  expect(context.services.notifier.deliveredReminders.at(-1)).toMatchObject({
    type: 'leave',
    fireAt: leaveAt,
  });

  await expectArchivedAt('Dinner', '2027-03-12T22:00-05:00', /Happening now/);
  await pressControl('The ground', 'tab');
  expect(await findLeafCard('Dinner')).toHaveTextContent(/Event ended/);
});

test('a note opened on day 20 is archived on day 50, is found by search, and stays after a restore', async () => {
  const title = 'Paint colours for the hall';
  await importScreenText(NOTE);

  await setTime(TEST_TIME.now + 20 * DAY_MS);
  await fireEvent.press(await findLeafCard(title));
  await screen.findAllByText(/Setting Plaster/);
  await pressControl('Back');
  await expectArchivedAt(title, TEST_TIME.now + 50 * DAY_MS, /Falls in 1 minute/);

  await pressControl('Search');
  await enterText('Search all leaves', 'plaster');
  await screen.findByText('On the ground');
  await pressControl(`Restore ${title}`);
  await screen.findByText('On your tree');

  await restartApp(context, () => context.services.clock.advanceTime(DAY_MS));
  expect(await findLeafCard(title)).toHaveTextContent(/Fresh/);
  await expectArchivedAt(title, TEST_TIME.now + 80 * DAY_MS, /Falls in 1 minute/);
});

test('a bill has two reminders, becomes overdue, and is archived by "Done"', async () => {
  const title = 'Brightline Energy bill';
  await importScreenText(BILL);
  expect(await findLeafCard(title)).toHaveTextContent(/\$86\.40 · Mon, Mar 15/);
  await waitFor(() =>
    expect(listReminderTimes('deadline')).toEqual(
      ['2027-03-14T09:00-04:00', '2027-03-15T09:00-04:00'].map(Date.parse),
    ),
  );

  await setTime('2027-03-15T23:59-04:00');
  expect(await findLeafCard(title)).toHaveTextContent(/Due today/);
  await setTime('2027-03-16T00:00-04:00');
  expect(await findLeafCard(title)).toHaveTextContent(/Overdue/);

  await pressControl(/^Done/);
  await pressControl('The ground', 'tab');
  expect(await findLeafCard(title)).toHaveTextContent(/Done/);
});

test('a newsletter gives one leaf for each selected date, and each is archived at its own end', async () => {
  await openReview(NEWSLETTER);
  await screen.findByText('3 dates found');
  await pressControl(/^PTA meeting/, 'checkbox');
  await pressControl(/^Book Fair.*Mar 15 – Fri, Mar 19/, 'checkbox');
  await saveReview();
  await expectCardTitles(['PTA meeting', 'Book Fair']);

  await expectArchivedAt('PTA meeting', '2027-03-11T20:30-05:00', /Happening now/);
  await expectArchivedAt('Book Fair', '2027-03-20T00:00-04:00', /Day 5 of 5/);
  await pressControl('The ground', 'tab');
  await expectCardTitles(['Book Fair', 'PTA meeting']);
});

test('a weekly class keeps its local time across a clock change and a restart, and is archived after its last occurrence', async () => {
  const title = 'Beginners Pottery';
  await importScreenText(WEEKLY_CLASS);
  await waitFor(() => expect(listReminderTimes('before')).toHaveLength(7));
  expect(listReminderTimes('before').slice(0, 2)).toEqual(
    ['2027-03-11T17:00-05:00', '2027-03-18T17:00-04:00'].map(Date.parse),
  );

  await setTime('2027-03-11T19:59-05:00');
  expect(await findLeafCard(title)).toHaveTextContent(/Happening now/);
  await setTime('2027-03-11T20:00-05:00');
  await screen.findByText('Thu, Mar 18, 6:00 PM · Weekly');

  await restartApp(context, () => context.services.clock.setTime('2027-04-15T09:00-04:00'));
  expect(await findLeafCard(title)).toHaveTextContent(/Tonight, 6:00 PM.*In 9 hours/);

  await expectArchivedAt(title, '2027-04-22T20:00-04:00', /Happening now/);
  await pressControl('The ground', 'tab');
  expect(await findLeafCard(title)).toHaveTextContent(/Tonight, 6:00 PM.*Event ended/);
});
