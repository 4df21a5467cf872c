import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { GATE_CHANGE_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { reportDelay } from '@/workflows/trips/report-delay';
import { undoUpdate } from '@/workflows/updates/undo-update';

const FLIGHT = {
  flightNumber: 'BA 178',
  departAt: buildDate('2027-03-12T21:30'),
  arriveAt: buildDate('2027-03-13T09:35', 'Europe/London'),
};
const DELAYED_FLIGHT = {
  departAt: buildDate('2027-03-13T00:45'),
  arriveAt: buildDate('2027-03-13T12:50', 'Europe/London'),
};
const DELAY_LINES = ['Flight BA 178 is delayed', 'New departure time 00:45'];

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
  context.services.clock.setTime('2027-03-12T20:00-05:00');
});

/** The capture precedes that of every screenshot from `importLines`. */
function addFlight(changes: Partial<LeafFields<'trip'>> = {}, isTicket = false) {
  const fields = { ...FLIGHT, ...changes };
  return addLeaf(context, { kind: 'trip', fields, isTicket, capturedAt: TEST_TIME.now });
}

function addUncertainDeparture(localTime: string, alternative: string) {
  return addLeaf(context, {
    kind: 'trip',
    fields: { flightNumber: 'BA 178', departAt: buildDate(localTime) },
    uncertainFields: [
      { fieldName: 'departAt', sourceText: null, alternatives: [buildDate(alternative)] },
    ],
  });
}

function importLines(lines: string[]) {
  return importScreenshot(context, addScreenshot(context.services, { lines }));
}

describe('a delay past midnight', () => {
  it.each([
    ['no date', DELAY_LINES],
    ['the new date', ['Flight BA 178', 'Saturday 13 March 2027', 'Depart New York (JFK) 00:45']],
    [
      'the scheduled date',
      ['Flight BA 178', 'Friday 12 March 2027', 'Depart New York (JFK) 00:45'],
    ],
  ])('updates the flight from a screenshot with %s', async (_name, lines) => {
    await addFlight();

    await importLines(lines);

    expect(await listStoredLeaves(context)).toMatchObject([
      { fields: DELAYED_FLIGHT, uncertainFields: [] },
    ]);
  });

  it('moves the arrival of an older confirmation that is imported after it', async () => {
    await importLines(DELAY_LINES);

    await addFlight();

    expect(await listStoredLeaves(context)).toMatchObject([{ fields: DELAYED_FLIGHT }]);
  });

  it('still matches a boarding pass with the scheduled date', async () => {
    const { id } = await addFlight();
    await reportDelay(context, id, 3 * HOUR_MS);

    expect((await addFlight({ seat: '14A' }, true)).id).toBe(id);
  });
});

describe('a screenshot without a date', () => {
  it('updates the next flight, not that of the previous day', async () => {
    context.services.clock.setTime('2027-03-12T08:00-05:00');
    await addFlight({ departAt: buildDate('2027-03-11T21:30'), arriveAt: null });
    const { id } = await addFlight();

    await importLines(GATE_CHANGE_LINES);

    expect((await requireLeaf(context.database, id)).fields).toMatchObject({ gate: 'B31' });
  });

  it('does not replace a printed date with its capture date', async () => {
    const departAt = buildDate('2027-03-13');
    await addFlight({ departAt, arriveAt: null });

    await importLines(GATE_CHANGE_LINES);

    expect(await listStoredLeaves(context)).toMatchObject([{ fields: { departAt, gate: 'B31' } }]);
  });

  it('takes the date of the flight for a boarding time captured the evening before', async () => {
    context.services.clock.setTime('2027-03-11T22:00-05:00');
    await addFlight();

    await importLines([
      'Boarding pass',
      'Flight BA 178',
      'JFK to LHR',
      'Boarding 20:50',
      'Gate B22',
    ]);

    expect(await listStoredLeaves(context)).toMatchObject([
      { fields: { boardingAt: buildDate('2027-03-12T20:50') } },
    ]);
  });
});

describe('an uncertain departure', () => {
  it('does not replace a certain one that is among its alternatives', async () => {
    await addFlight();

    const leaf = await addUncertainDeparture('2027-03-12T09:30', '2027-03-12T21:30');

    expect(leaf).toMatchObject({ fields: FLIGHT, uncertainFields: [] });
  });

  it('in another month does not match the flight on the day of its capture', async () => {
    const { id } = await addFlight();

    expect((await addUncertainDeparture('2027-04-05', '2027-05-04')).id).not.toBe(id);
  });

  it('leaves no uncertain field after undo', async () => {
    await addFlight();
    const { revisions } = await addUncertainDeparture('2027-03-12T22:30', '2027-03-12T10:30');

    await undoUpdate(context, revisions[1].imagePath);

    expect(await listStoredLeaves(context)).toMatchObject([
      { fields: FLIGHT, uncertainFields: [] },
    ]);
  });
});

describe('two passengers on one flight', () => {
  it.each([
    ['Paul Smith', 'Paula Smith'],
    ['John Johnson', 'Mary Johnson'],
  ])('keeps the tickets of %s and %s', async (firstName, secondName) => {
    await addFlight({ passengerName: firstName, seat: '14A' }, true);

    await addFlight({ passengerName: secondName, seat: '14B' }, true);

    expect(await listStoredLeaves(context)).toHaveLength(2);
  });

  it('applies a gate change to both', async () => {
    await addFlight({ passengerName: 'Paul Smith' });
    await addFlight({ passengerName: 'Mary Smith' });

    await importLines(GATE_CHANGE_LINES);

    const expectedLeaf = { fields: { gate: 'B31' } };
    expect(await listStoredLeaves(context)).toMatchObject([expectedLeaf, expectedLeaf]);
  });

  it('gives a ticket without a name only to the passenger in that seat', async () => {
    const otherLeaf = await addFlight({ passengerName: 'Paul Smith', seat: '14A' });
    await addFlight({ passengerName: 'Mary Smith', seat: '14B' });

    await addFlight({ seat: '14B' }, true);

    expect((await requireLeaf(context.database, otherLeaf.id)).fields).toEqual(otherLeaf.fields);
  });
});
