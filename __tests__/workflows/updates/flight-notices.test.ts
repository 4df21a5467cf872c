import { findOpenTicketWindows } from '@/domain/trips/ticket-window';
import { HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { buildChat, importScreen, listAllLeaves } from '@/test/update-builders';
import { getArchiveNotice } from '@/workflows/leaves/archive-queries';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { SYSTEM_RECONCILERS } from '@/workflows/system/system-reconcilers';
import { reportDelay } from '@/workflows/trips/report-delay';
import { undoUpdate } from '@/workflows/updates/undo-update';

const BOOKED_AT = TEST_TIME.now - 48 * HOUR_MS;
const FLIGHT_FIELDS = {
  flightNumber: 'KL 642',
  bookingReference: 'P4QW7N',
  originCode: 'JFK',
  destinationCode: 'AMS',
  departAt: buildDate('2027-03-10T13:00'),
  arriveAt: buildDate('2027-03-11T02:00', 'Europe/Amsterdam'),
};
const CANCELLATION = 'Your flight KL 642 has been cancelled.';
const REBOOKING = 'KL 642 is cancelled and you are rebooked on KL 644 at 5:30 PM today.';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

function addFlight(fields = {}) {
  return addLeaf(context, {
    kind: 'trip',
    fields: { ...FLIGHT_FIELDS, ...fields },
    isTicket: true,
    capturedAt: BOOKED_AT,
  });
}

function importMessage(message: string) {
  context.services.clock.advanceTime(1);
  return importScreen(context, buildChat('Alerts', message), { isReviewed: false });
}

describe('a delay', () => {
  it('counts from the schedule, not from an earlier delay', async () => {
    await addFlight();
    await importMessage('KL 642 is delayed by 1 hour.');

    await importMessage('KL 642 is delayed by 3 hours.');

    expect(await listAllLeaves(context)).toMatchObject([
      { fields: { departAt: { time: '16:00' } } },
    ]);
  });

  it('does not close an open ticket window', async () => {
    await addFlight();

    await importMessage('KL 642 is delayed by 6 hours.');

    expect(findOpenTicketWindows(await listActiveSummaries(context), TEST_TIME.now)).toHaveLength(
      1,
    );
  });

  it('does not reach the same flight a week later', async () => {
    const { id, fields } = await addFlight({
      departAt: buildDate('2027-03-17T13:00'),
      arriveAt: null,
    });

    await importMessage('KL 642 is delayed by 1 hour.');

    expect(await listAllLeaves(context)).toContainEqual(expect.objectContaining({ id, fields }));
  });
});

describe('a cancellation', () => {
  it('archives the leaf, and Home says so', async () => {
    const { id } = await addFlight();

    await importMessage(CANCELLATION);

    expect(await getArchiveNotice(context, BOOKED_AT)).toMatchObject({
      latestLeaf: { id, archiveReason: 'cancelled' },
    });
  });

  it('does not return with a later notice once the user has restored the leaf', async () => {
    const { id } = await addFlight();
    await importMessage(CANCELLATION);
    await restoreLeaf(context, id);

    await importMessage('KL 642 now departs from gate D7.');

    expect(await listAllLeaves(context)).toMatchObject([{ cancelledAt: null }]);
  });

  it('of a booking archives each of its legs', async () => {
    await addFlight();
    await addFlight({
      flightNumber: 'KL 641',
      departAt: buildDate('2027-03-18T13:00'),
      arriveAt: null,
    });

    await importMessage('Your booking P4QW7N has been cancelled.');

    expect(await listActiveSummaries(context)).toEqual([]);
  });
});

describe('a rebooking', () => {
  it('cancels the old leg and adds the new one on its route', async () => {
    const { tripGroupId } = await addFlight();

    await importMessage(REBOOKING);

    expect(await listAllLeaves(context)).toMatchObject([
      { archiveReason: 'cancelled' },
      {
        tripGroupId,
        cancelledAt: null,
        fields: { flightNumber: 'KL 644', destinationCode: 'AMS', departAt: { time: '17:30' } },
      },
    ]);
  });

  it('finds the old leg by its airline and route when only the new one has a number', async () => {
    await addFlight();

    await importMessage('Your flight to AMS was cancelled, so we moved you to KL 644 at 5:30 PM.');

    expect(await listActiveSummaries(context)).toMatchObject([
      { details: { fields: { flightNumber: 'KL 644' } } },
    ]);
  });

  it('is undone as a whole', async () => {
    const { id, fields, rawText } = await addFlight();

    await undoUpdate(context, await importMessage(REBOOKING));

    expect(await listAllLeaves(context)).toMatchObject([
      { id, fields, rawText, cancelledAt: null },
    ]);
  });
});

describe('a fellow passenger', () => {
  beforeEach(async () => {
    await addFlight({ passengerName: 'Ivo Brandt', seat: '8A' });
  });

  it('gets the arrival that their pass lacks', async () => {
    const { fields } = await addFlight({
      passengerName: 'Lena Brandt',
      seat: '8B',
      arriveAt: null,
    });

    expect(fields).toMatchObject({ seat: '8B', arriveAt: FLIGHT_FIELDS.arriveAt });
  });

  it('without a readable name does not replace the first ticket', async () => {
    await addFlight({ seat: '8B' });

    expect(await listAllLeaves(context)).toMatchObject([
      { fields: { seat: '8A' } },
      { fields: { seat: '8B' } },
    ]);
  });

  it('does not store the other’s change of seat', async () => {
    await addFlight({ passengerName: 'Lena Brandt', seat: '8B' });

    await importMessage('Your seat on KL 642 has changed from 8B to 31K.');

    expect(
      (await listAllLeaves(context)).map((leaf) => JSON.stringify(leaf).includes('31K')),
    ).toEqual([false, true]);
  });

  it('has the second lock-screen ticket, under their first name', async () => {
    context.services.clock.advanceTime(1);
    await addFlight({ passengerName: 'Lena Brandt', seat: '8B' });

    await SYSTEM_RECONCILERS.reconcileTickets(context, await listActiveSummaries(context));

    const { tickets } = context.services.system.ticketActivity;
    expect(tickets.map(({ title }) => title.split(' · ')[0])).toEqual(['Ivo', 'Lena']);
  });

  it('shares a delay that the user reports', async () => {
    const { id } = await addFlight({ passengerName: 'Lena Brandt', seat: '8B' });

    await reportDelay(context, id, HOUR_MS);

    const expectedLeaf = { fields: { departAt: { time: '14:00' } } };
    expect(await listAllLeaves(context)).toMatchObject([expectedLeaf, expectedLeaf]);
  });
});
