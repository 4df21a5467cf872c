import { createFakeSettingsStorage } from '@/dev/fakes/fake-settings-storage';
import { FLUSH_TIMEOUT_MS, logUncaughtErrors } from '@/services/uncaught-errors';
import { stallNextCall } from '@/test/stall-next-call';
import { createTestLogger, takeLoggedErrors, takeLoggedOperations } from '@/test/test-logger';

const error = new TypeError('leaf is undefined');
const defaultHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
let storage: ReturnType<typeof createFakeSettingsStorage>;

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  storage = createFakeSettingsStorage();
  logUncaughtErrors(createTestLogger(storage));
});

describe('a fatal exception', () => {
  async function reportFatalError() {
    const [[handleError]] = setGlobalHandler.mock.calls;
    handleError(error, true);
    takeLoggedErrors();
    await jest.advanceTimersByTimeAsync(0);
  }

  it('is in the log of the next process', async () => {
    await reportFatalError();

    const entries = await createTestLogger(storage).listEntries();

    expect(entries).toMatchObject([{ operation: 'uncaughtException' }]);
  });

  it('reaches the default handler', async () => {
    await reportFatalError();

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  it('does not reach the default handler while the log is being written', async () => {
    stallNextCall(storage, 'setItem');

    await reportFatalError();

    expect(defaultHandler).not.toHaveBeenCalled();
  });

  it('reaches the default handler when the write times out', async () => {
    stallNextCall(storage, 'setItem');

    await reportFatalError();
    await jest.advanceTimersByTimeAsync(FLUSH_TIMEOUT_MS);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });
});

it('logs an unhandled rejection', () => {
  const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;

  onUnhandled(0, error);

  expect(takeLoggedOperations()).toEqual(['unhandledRejection']);
});
