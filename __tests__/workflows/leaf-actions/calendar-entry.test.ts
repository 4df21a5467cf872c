import { formatSaveResult } from '@/components/import/import-text';
import { isCalendarEntryOutdated } from '@/domain/leaves/calendar-entry';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { GATE_CHANGE_LINES } from '@/test/import-fixtures';
import { buildDate, buildDraft, type DraftOptions } from '@/test/leaf-builders';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';
import { editLeaf } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { confirmCalendarEntry } from '@/workflows/leaves/schedule-commands';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { undoUpdate } from '@/workflows/updates/undo-update';

const EVENT_FIELDS = { start: buildDate('2027-03-12T20:00'), venue: 'Lupa' };
const NEW_START = { start: buildDate('2027-03-13T20:00') };
const CANCELLATION_LINES = ['Your flight BA 178 has been cancelled.'];

let context: TestContext;
let leafId: string;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function addLeafToCalendar(options: DraftOptions) {
  leafId = (await addLeaf(context, options)).id;
  await performPrimaryAction(context, leafId, { type: 'calendar', label: 'Add to calendar' });
}

const isEntryOutdated = async () =>
  isCalendarEntryOutdated(await requireLeaf(context.database, leafId));

describe('the calendar entry of an event', () => {
  beforeEach(() => addLeafToCalendar({ kind: 'event', fields: EVENT_FIELDS }));

  async function editEvent(changes: Partial<LeafFields<'event'>>) {
    const original = await requireLeaf(context.database, leafId);
    const edited = buildDraft({ kind: 'event', fields: { ...EVENT_FIELDS, ...changes } });
    await editLeaf(context, leafId, { original, edited });
  }

  it.each([
    NEW_START,
    { end: buildDate('2027-03-12T23:00') },
    { venue: 'Otto' },
    { repeatWeekdays: [5] },
  ])('is outdated after the edit %j', async (changes) => {
    await editEvent(changes);
    expect(await isEntryOutdated()).toBe(true);
  });

  it('is current after an edit of a field that it does not hold', async () => {
    await editEvent({ travelMinutes: 10 });
    expect(await isEntryOutdated()).toBe(false);
  });

  it('marks its leaf as one to check while it is outdated', async () => {
    await editEvent(NEW_START);
    expect(await listActiveSummaries(context)).toMatchObject([{ hasUncertainFields: true }]);
  });

  it('is current once the user confirms it', async () => {
    await editEvent(NEW_START);
    await confirmCalendarEntry(context, leafId);
    expect(await isEntryOutdated()).toBe(false);
  });
});

describe('the calendar entry of a flight', () => {
  beforeEach(() =>
    addLeafToCalendar({
      kind: 'trip',
      fields: { flightNumber: 'BA 178', departAt: buildDate('2027-03-10T21:30') },
    }),
  );

  async function importNotice(lines: string[]) {
    const result = await importScreenshot(context, addScreenshot(context.services, { lines }));
    if (result.status !== 'saved') throw new Error(`Import status is ${result.status}`);
    return result.leaves;
  }

  it('is named in the result of a cancellation', async () => {
    expect(formatSaveResult(await importNotice(CANCELLATION_LINES))).toMatch(
      /Update your calendar too/,
    );
  });

  it('is current after a gate change', async () => {
    await importNotice(GATE_CHANGE_LINES);
    expect(await isEntryOutdated()).toBe(false);
  });

  it('is current after a cancellation is undone', async () => {
    const [{ undoImagePath }] = await importNotice(CANCELLATION_LINES);
    await undoUpdate(context, undoImagePath ?? '');
    expect(await isEntryOutdated()).toBe(false);
  });

  it('is not outdated once the user confirms its deletion', async () => {
    await importNotice(CANCELLATION_LINES);
    await confirmCalendarEntry(context, leafId);
    expect(await isEntryOutdated()).toBe(false);
  });
});
