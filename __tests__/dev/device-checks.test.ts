import { SAMPLE_IMAGE } from '@/dev/device-checks/image-checks';
import { formatCheckResults, runDeviceChecks } from '@/dev/device-checks/run-device-checks';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { encodeRecordedImage } from '@/test/recorded-image';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  services.clock.getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
});

async function listFailures() {
  const results = await runDeviceChecks({
    ...services,
    loadSampleImage: async () => encodeRecordedImage({ id: 'sample', ...SAMPLE_IMAGE }),
    waitForClock: async (durationMs) => services.clock.advanceTime(durationMs),
  });
  return results.filter(({ failureMessage }) => failureMessage !== null);
}

describe('runDeviceChecks', () => {
  it('passes on the fakes', async () => {
    expect(await listFailures()).toEqual([]);
  });

  it('passes on a second run', async () => {
    await listFailures();
    expect(await listFailures()).toEqual([]);
  });

  it('leaves no file', async () => {
    await listFailures();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('fails only the check of a wrong result', async () => {
    services.fileStore.computeHash = async () => 'wrong';
    expect(await listFailures()).toEqual([
      {
        name: 'Files: the hash is SHA-256',
        failureMessage: expect.stringContaining('received "wrong"'),
      },
    ]);
  });

  it('times out a call that never settles', async () => {
    services.fileStore.computeHash = () => new Promise(() => {});
    const [failures] = await Promise.all([listFailures(), jest.runAllTimersAsync()]);
    expect(failures).toContainEqual({
      name: 'Files: the hash is SHA-256',
      failureMessage: expect.stringContaining('timed out'),
    });
  });
});

test('formatCheckResults lists the failures first', () => {
  const report = formatCheckResults([
    { name: 'first', failureMessage: null },
    { name: 'second', failureMessage: 'Error: cause' },
  ]);
  expect(report).toBe('1 passed, 1 failed\nFAIL second\nError: cause\nPASS first');
});
