import { TEST_SEED as mockSeed } from '@/test/test-seed';

// The factory runs only in suites that import fast-check, which spares the others its load time.
jest.mock('fast-check', () => {
  const fastCheck = jest.requireActual('fast-check');
  fastCheck.configureGlobal({ seed: mockSeed });
  return fastCheck;
});

// A new clock resets the date and discards the timers that the previous test left pending.
beforeEach(() => void jest.useFakeTimers());
