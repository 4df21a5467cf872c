import { screen, waitFor } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import type { NotificationAction } from '@/domain/reminders/reminder';
import { DAY_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { pressControl, renderApp } from '@/test/render-app';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

const BILL: DraftOptions = {
  kind: 'note',
  title: 'Gas bill',
  fields: { deadline: buildDate('2027-03-09') },
};
const DINNER: DraftOptions = {
  kind: 'event',
  fields: { start: buildDate('2027-03-27T19:00'), venue: 'Lupa' },
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
});

async function renderLeaf(leafId: string, notificationAction?: NotificationAction) {
  const url = formatAppLink({ target: 'leaf', leafId });
  context.services.externalRequests.openLink(url, notificationAction);
  await renderApp(context);
}

test('"Remind me" schedules a reminder on the RSVP date of an invitation', async () => {
  const { id } = await addLeaf(context, { ...DINNER, lines: ['RSVP by March 20'] });
  await renderLeaf(id);

  await pressControl('Remind me');
  await pressControl(/^RSVP by March 20/);

  const expected = { type: 'custom', fireAt: Date.parse('2027-03-20T09:00-04:00') };
  await waitFor(() =>
    expect(context.services.notifier.scheduledReminders).toContainEqual(
      expect.objectContaining(expected),
    ),
  );
});

test('a note takes a date of its text as its deadline', async () => {
  const { id } = await addLeaf(context, { kind: 'note', lines: ['Library books March 20'] });
  await renderLeaf(id);

  await pressControl(/^Make it due Sat, Mar 20/);

  expect(await screen.findByText('Due Sat, Mar 20')).toBeOnTheScreen();
});

test('undoing "Done" on a Home card leaves the note overdue', async () => {
  await addLeaf(context, BILL);
  await renderApp(context);

  await pressControl('Done Gas bill');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Done Gas bill' })).toBeNull());
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Gas bill, Note.*Overdue/ })).toBeOnTheScreen();
});

describe('a notification button', () => {
  test('"Done" archives the note', async () => {
    await renderLeaf((await addLeaf(context, BILL)).id, 'complete');

    expect(await screen.findByText('You marked it as done.')).toBeOnTheScreen();
  });

  test('"Directions" opens maps once', async () => {
    await renderLeaf((await addLeaf(context, DINNER)).id, 'maps');

    await waitFor(() => expect(context.services.linkOpener.openedMapsTargets).toHaveLength(1));
  });

  test('"Snooze" offers the reminder times', async () => {
    await renderLeaf((await addLeaf(context, BILL)).id, 'snooze');

    expect(await screen.findByText('In 10 minutes')).toBeOnTheScreen();
  });

  test('does nothing to a sensitive leaf that stays locked', async () => {
    context.services.authenticator.authenticationResult = 'cancelled';
    const { id } = await addLeaf(context, { ...BILL, isSensitive: true });

    await renderLeaf(id, 'complete');

    await screen.findByRole('button', { name: 'Unlock' });
    expect((await requireLeaf(context.database, id)).completedAt).toBeNull();
  });

  test('does nothing to a leaf whose free access has ended', async () => {
    context = await createTestContext();
    const { id } = await addLeaf(context, DINNER);
    context.services.clock.advanceTime(DAY_MS);

    await renderLeaf(id, 'maps');

    await screen.findByText('This leaf is locked');
    expect(context.services.linkOpener.openedMapsTargets).toEqual([]);
  });
});
