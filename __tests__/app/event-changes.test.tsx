import { screen } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { pressControl, renderApp } from '@/test/render-app';

let context: TestContext;

async function openEvent(options: DraftOptions) {
  context = await createTestContext(PRO_SETTINGS);
  const leaf = await addLeaf(context, options);
  context.services.externalRequests.openLink(formatAppLink({ target: 'leaf', leafId: leaf.id }));
  await renderApp(context);
  return leaf;
}

test('an event that moves after it was added to the calendar opens its old entry', async () => {
  const { dueAt } = await openEvent({
    kind: 'event',
    fields: { start: buildDate('2027-03-12T20:00') },
    uncertainFields: [
      { fieldName: 'start', sourceText: 'at 8', alternatives: [buildDate('2027-03-12T08:00')] },
    ],
  });
  await pressControl('Add to calendar');
  await screen.findByText('Added to your calendar');
  await pressControl(/^Fri, Mar 12, 8:00\sAM/);
  await pressControl('Open calendar');

  expect(context.services.linkOpener.openedCalendarTimes).toEqual([dueAt]);
});

describe('a skipped occurrence of a weekly event', () => {
  beforeEach(async () => {
    await openEvent({
      kind: 'event',
      fields: { start: buildDate('2027-03-26T20:00'), repeatWeekdays: [5] },
    });
    await pressControl(/^Skip once.*Mar 26/);
  });

  it('is followed by the next one', async () => {
    expect(await screen.findByRole('button', { name: /^Skip once.*Apr 2/ })).toBeOnTheScreen();
  });

  it('returns with Undo', async () => {
    await screen.findByRole('button', { name: /^Skip once.*Apr 2/ });
    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: /^Skip once.*Mar 26/ })).toBeOnTheScreen();
  });
});
