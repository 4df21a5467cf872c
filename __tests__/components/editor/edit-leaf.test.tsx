import { act, screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { enterText, pressControl, renderApp } from '@/test/render-app';

const UNCERTAIN_EVENT: DraftOptions = {
  kind: 'event',
  fields: { start: buildDate('2027-03-12T20:00') },
  uncertainFields: [{ fieldName: 'start', sourceText: 'make it 8', alternatives: [] }],
};

let context: TestContext;

async function openEditor(options: Parameters<typeof addLeaf>[1]) {
  context = await createTestContext(PRO_SETTINGS);
  const { id } = await addLeaf(context, options);
  context.services.externalRequests.openLink(`nableaf://leaf/${id}`);
  await renderApp(context);
  await reopenEditor();
}

async function reopenEditor() {
  await pressControl(/^More/);
  await pressControl(/^Edit/);
  await screen.findByLabelText('Title');
}

async function submitEditor(buttonLabel = 'Save changes') {
  await pressControl(buttonLabel);
  await waitFor(() => expect(screen.queryByLabelText('Title', { hidden: true })).toBeNull());
  return listStoredLeaves(context);
}

describe('EditLeafScreen', () => {
  it('changes nothing when the form is unchanged', async () => {
    await openEditor(UNCERTAIN_EVENT);
    const expectedLeaves = await listStoredLeaves(context);
    expect(await submitEditor()).toEqual(expectedLeaves);
  });

  it('recomputes the schedule from a new date', async () => {
    await openEditor(UNCERTAIN_EVENT);
    await pressControl('Starts');
    await pressControl('Tomorrow');
    await pressControl('Done');
    expect(await submitEditor()).toMatchObject([{ dueAt: Date.parse('2027-03-12T01:00:00Z') }]);
  });

  it('confirms an uncertain field without changing it', async () => {
    await openEditor(UNCERTAIN_EVENT);
    await pressControl('Looks right');
    expect(await submitEditor()).toMatchObject([{ uncertainFields: [], editedFields: [] }]);
  });

  it('clears an uncertain text with one tap', async () => {
    const uncertainFields = [{ fieldName: 'venue', sourceText: null, alternatives: [] }];
    await openEditor({ kind: 'event', fields: { venue: 'Learn more' }, uncertainFields });
    await pressControl('Leave empty');
    expect(await submitEditor()).toMatchObject([{ fields: { venue: null }, uncertainFields: [] }]);
  });

  it('extracts another kind from the stored lines', async () => {
    await openEditor({ kind: 'note', lines: EVENT_LINES });
    await pressControl('Event');
    expect(await submitEditor()).toMatchObject([
      { kind: 'event', fields: { start: buildDate('2027-03-12T20:00') } },
    ]);
  });

  it('restores typed text after the kind was changed, saved and changed back', async () => {
    await openEditor({ kind: 'note', lines: EVENT_LINES });
    await enterText('Text', 'Bring the voucher');
    await pressControl('Event');
    await submitEditor();
    await reopenEditor();
    await pressControl('Note');
    expect(await submitEditor()).toMatchObject([{ fields: { text: 'Bring the voucher' } }]);
  });

  it('suggests the value that the stored lines give', async () => {
    await openEditor({ kind: 'event', fields: { venue: 'Carbone' }, lines: EVENT_LINES });
    await pressControl('Lupa');
    expect(await submitEditor()).toMatchObject([{ fields: { venue: 'Lupa' } }]);
  });

  it('names the zone of a date and of its suggestions after the city in the form', async () => {
    const start = buildDate('2027-03-12T20:00', 'America/Chicago');
    const alternatives = [{ ...start, date: '2027-03-19' }];
    await openEditor({
      kind: 'event',
      fields: { start, address: '12 Oak St, Austin' },
      uncertainFields: [{ fieldName: 'start', sourceText: null, alternatives }],
    });
    expect(screen.getAllByText(/8:00\sPM Austin time/)).toHaveLength(2);
  });

  it('adds a time to an all-day event', async () => {
    await openEditor({ kind: 'event', fields: { start: buildDate('2027-03-12') } });
    await pressControl('Add time: Starts');
    await pressControl('Hour 7');
    await pressControl('Done');
    expect(await submitEditor()).toMatchObject([{ fields: { start: { time: '19:00' } } }]);
  });

  it('repeats an event on its own weekday and the chosen ones', async () => {
    await openEditor(UNCERTAIN_EVENT);
    await pressControl('Repeats weekly', 'switch');
    await pressControl('Monday');
    expect(await submitEditor()).toMatchObject([{ fields: { repeatWeekdays: [1, 5] } }]);
  });

  it('gives a note a deadline', async () => {
    await openEditor({ kind: 'note' });
    await pressControl('Due');
    await pressControl('Tomorrow');
    await pressControl('Done');
    expect(await submitEditor()).toMatchObject([{ fields: { deadline: buildDate('2027-03-11') } }]);
  });

  it('stores opening hours for the selected days', async () => {
    await openEditor({ kind: 'place' });
    await pressControl('Add hours');
    await pressControl('Sunday');
    await pressControl('Monday');
    const hours = [2, 3, 4, 5, 6].map((day) => ({ day, open: '09:00', close: '17:00' }));
    expect(await submitEditor()).toMatchObject([{ fields: { hours } }]);
  });

  it('removes opening hours', async () => {
    await openEditor({
      kind: 'place',
      fields: { hours: [{ day: 1, open: '09:00', close: '17:00' }] },
    });
    await pressControl('Remove these hours');
    expect(await submitEditor()).toMatchObject([{ fields: { hours: [] } }]);
  });

  it('gives a new price the currency of the locale', async () => {
    await openEditor({ kind: 'product' });
    await enterText('Price', '24.99');
    expect(await submitEditor()).toMatchObject([
      { fields: { price: { minorUnits: 2499, currency: 'USD' } } },
    ]);
  });

  it('closes with unsaved text only after confirmation', async () => {
    await openEditor({ kind: 'note', title: 'Paint' });
    await enterText('Title', 'Tiles');
    await pressControl('Close');
    expect(await submitEditor('Discard changes')).toMatchObject([{ title: 'Paint' }]);
  });

  it('covers a typed secret while the app is inactive', async () => {
    await openEditor({ kind: 'note' });
    await enterText('Text', 'Card number 4111 1111 1111 1111');
    await act(async () => context.services.appState.setStatus('inactive'));
    expect(screen.queryByLabelText('Text')).toBeNull();
  });

  it('hides typed text while a sensitive leaf is locked, then restores it', async () => {
    await openEditor({ kind: 'note', isSensitive: true });
    await enterText('Text', 'hunter2');
    await act(async () => context.services.appState.setStatus('background'));
    expect(screen.queryByDisplayValue('hunter2', { hidden: true })).toBeNull();

    await act(async () => context.services.appState.setStatus('active'));
    await pressControl(/^Unlock/);
    expect(await screen.findByDisplayValue('hunter2')).toBeOnTheScreen();
  });
});

describe('Pick from screenshot', () => {
  const lines = [
    'The Lantern',
    'Orchestra',
    'Doors 6:30pm',
    'Support 7pm, headline 9pm',
    'Venue: Corn Exchange',
  ];

  beforeEach(() => openEditor({ ...UNCERTAIN_EVENT, lines }));

  it('fills a field with one press on a line', async () => {
    await pressControl('Pick from screenshot: Where');
    await pressControl('Venue: Corn Exchange');
    expect(await submitEditor()).toMatchObject([{ fields: { venue: 'Corn Exchange' } }]);
  });

  it('joins wrapped lines', async () => {
    await pressControl('Pick from screenshot: Title');
    await pressControl('Join lines');
    await pressControl('The Lantern');
    await pressControl('Orchestra');
    await pressControl('Use these lines');
    expect(await submitEditor()).toMatchObject([{ title: 'The Lantern Orchestra' }]);
  });

  it('keeps the day chosen in the date sheet for a line with only a time', async () => {
    await pressControl('Starts');
    await pressControl('Tomorrow');
    await pressControl('Pick from screenshot');
    await pressControl('Doors 6:30pm');
    expect(await submitEditor()).toMatchObject([
      { fields: { start: buildDate('2027-03-11T18:30') } },
    ]);
  });

  it('asks which value when a line has several', async () => {
    await pressControl('Pick from screenshot: Starts');
    await pressControl('Support 7pm, headline 9pm');
    await pressControl(/9:00\sPM$/);
    expect(await submitEditor()).toMatchObject([{ fields: { start: { time: '21:00' } } }]);
  });

  it('says when a line has no value of that type', async () => {
    await pressControl('Pick from screenshot: Starts');
    await pressControl('Orchestra');
    expect(screen.getByText('No date or time in “Orchestra”. Try another line.')).toBeOnTheScreen();
  });
});
