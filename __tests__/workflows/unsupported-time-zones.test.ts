import { getStartTimestamp } from '@/domain/time/date-value';
import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { EVENT_LINES } from '@/test/import-fixtures';
import { buildDate, buildEventOptions, TEST_TIME } from '@/test/leaf-builders';
import { addPickedFile, createBackupBytes } from '@/test/stored-data';
import { restoreBackup } from '@/workflows/backup/restore-backup';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';

const FLIGHT_LINES = [
  'Flight AM 213',
  'Friday 12 March 2027',
  'Depart Ciudad Juarez (CJS) 20:00',
  'Arrive Mexico City (MEX) 23:35',
];

let context: TestContext;

// Simulates a device whose zone data predates America/Ciudad_Juarez.
beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'America/Ciudad_Juarez') throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locale, options);
  });
});

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

describe.each([
  ['a device zone that is an offset', 'GMT+05:30', EVENT_LINES, '2027-03-12T20:00+05:30'],
  [
    'an airport zone that the device lacks',
    TEST_TIME.timeZone,
    FLIGHT_LINES,
    '2027-03-12T20:00-07:00',
  ],
])('with %s', (_description, deviceZone, lines, expectedStart) => {
  beforeEach(async () => {
    context.services.clock.getTimeZone = () => deviceZone;
    await importScreenshot(context, addScreenshot(context.services, { lines }));
  });

  it('reads the start time', async () => {
    const [{ period }] = await listActiveSummaries(context);

    expect(period && getStartTimestamp(period.start)).toBe(Date.parse(expectedStart));
  });

  it('schedules reminders', async () => {
    await reconcileOutputs(context);

    expect(context.services.notifier.scheduledReminders.map(({ type }) => type)).toContain(
      'before',
    );
  });

  it('exports a backup that can be restored', async () => {
    const target = await createTestContext();

    await restoreBackup(target, addPickedFile(target, await createBackupBytes(context)), () => {});

    expect(await listActiveSummaries(target)).toHaveLength(1);
  });
});

describe('a zone without a substitute', () => {
  it('is read as the local time of the device', () => {
    const start = buildDate('2027-03-12T20:00', 'Asia/Future_Zone');

    expect(getStartTimestamp(start)).toBe(Date.parse('2027-03-12T20:00'));
  });

  it('is stored under its own name', async () => {
    const options = buildEventOptions('2027-03-12T20:00', undefined, 'Asia/Future_Zone');

    const { fields } = await addLeaf(context, options);

    expect(fields).toMatchObject({ start: { timeZone: 'Asia/Future_Zone' } });
  });
});
