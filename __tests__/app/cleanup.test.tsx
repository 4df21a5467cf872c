import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/cleanup/double-tap-guard';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { MAX_BATCH_SIZE } from '@/workflows/cleanup/photo-cleanup';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

async function waitForDoubleTapInterval(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

async function pressFooterControl(name: string): Promise<void> {
  await waitForDoubleTapInterval();
  await pressControl(name);
}

describe('cleanup', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
    for (const title of ['Paint', 'Shelves', 'Bulbs']) {
      await addLeaf(context, { kind: 'note', title, fields: { text: title } });
      context.services.clock.advanceTime(DAY_MS);
    }
    context.services.clock.advanceTime(14 * DAY_MS);
    await renderApp(context);
    await pressControl('Tidy, 3 stale leaves');
    await pressControl('Start tidying');
  });

  it('applies each decision, then deletes the selected originals', async () => {
    const now = context.services.clock.getTime();
    await pressFooterControl('Drop');
    await screen.findByText('2 of 3');
    await pressFooterControl('Keep');
    await screen.findByText('3 of 3');
    await pressFooterControl('Copy');
    await screen.findByText('All tidy');
    expect(await listActiveSummaries(context)).toMatchObject([
      { title: 'Bulbs', lastOpenedAt: now },
      { title: 'Shelves', lastOpenedAt: now },
    ]);

    await waitForDoubleTapInterval();
    await pressControl('Clear out photos');
    await pressControl('Continue without a backup');
    await pressControl('Shelves', 'checkbox');
    await pressControl('Delete originals');
    await screen.findByText('0 of 1 selected');
    expect(context.services.photoLibrary.assets).toHaveLength(1);
  });

  it('returns an archived leaf to the queue on undo', async () => {
    await pressFooterControl('Drop');
    await pressControl('Undo drop');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('returns the last archived leaf to the queue from the summary', async () => {
    for (const position of ['1 of 3', '2 of 3', '3 of 3']) {
      await screen.findByText(position);
      await pressFooterControl('Drop');
    }
    await pressControl('Undo last drop');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  it('archives only one leaf on a double tap', async () => {
    await waitForDoubleTapInterval();
    await pressControl('Drop');
    await screen.findByText('2 of 3');
    await pressControl('Drop');
    await waitForDoubleTapInterval();

    expect(await listActiveSummaries(context)).toHaveLength(2);
  });

  it('changes no leaf when the timer ends', async () => {
    const expectedLeaves = await listActiveSummaries(context);
    await act(async () => context.services.clock.advanceTime(10 * MINUTE_MS));
    await screen.findByText('Time’s up');

    expect(await listActiveSummaries(context)).toEqual(expectedLeaves);
  });
});

describe('photo cleanup', () => {
  it.each([
    [null, 'Back up first?'],
    [false, 'Back up first?'],
    [true, '1 of 1 selected'],
  ])('when isDeviceBackupEnabled is %s, starts at "%s"', async (isDeviceBackupEnabled, text) => {
    const context = await createTestContext({ ...PRO_SETTINGS, isDeviceBackupEnabled });
    await addLeaf(context, { kind: 'note' });
    await renderApp(context);
    await pressControl(/^Tidy/);

    await pressControl('Clear out photos');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('shows the older originals after a full batch', async () => {
    const context = await createTestContext(PRO_SETTINGS);
    for (let index = 0; index <= MAX_BATCH_SIZE; index++) await addLeaf(context, { kind: 'note' });
    await renderApp(context);
    await pressControl(/^Tidy/);
    await pressControl('Clear out photos');
    await pressControl('Continue without a backup');

    await pressControl('Show older screenshots');

    expect(await screen.findByText('1 of 1 selected')).toBeOnTheScreen();
  });
});
