import { createFakeSettingsStorage } from '@/dev/fakes/fake-settings-storage';
import { AppError } from '@/domain/app-error';
import { MAX_LOG_ENTRY_COUNT } from '@/domain/log-entry';
import { createLogger } from '@/services/logger';

const CLOCK = { getTime: () => 0 };
const ERROR = new TypeError('value is undefined');

function createLoggerWithStorage() {
  const storage = createFakeSettingsStorage();
  return { storage, logger: createLogger(storage, CLOCK) };
}

async function createStorageWithEntry() {
  const { storage, logger } = createLoggerWithStorage();
  logger.logError('recognizeText', ERROR);
  await logger.flushEntries();
  return storage;
}

test('keeps the entries of an earlier process', async () => {
  const logger = createLogger(await createStorageWithEntry(), CLOCK);

  logger.logError('runQuery', ERROR);

  expect(await logger.listEntries()).toMatchObject([
    { operation: 'recognizeText' },
    { operation: 'runQuery' },
  ]);
});

test('counts a repeated error in one entry', async () => {
  const { logger } = createLoggerWithStorage();

  logger.logError('runQuery', ERROR);
  logger.logError('runQuery', ERROR);

  expect(await logger.listEntries()).toMatchObject([{ occurrenceCount: 2 }]);
});

test('evicts the oldest entry beyond the limit', async () => {
  const { logger } = createLoggerWithStorage();

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
    const stack = `Error: failed\n    at runQuery (index.bundle:1:${index})`;
    logger.logError('runQuery', Object.assign(new Error('failed'), { stack }));
  }

  const entries = await logger.listEntries();
  expect(entries).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(entries[0].description).toMatch(/ 1:1$/);
});

test('does not overwrite stored entries after a failed read', async () => {
  const storage = await createStorageWithEntry();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Storage is locked'));
  const logger = createLogger(storage, CLOCK);

  logger.logError('runQuery', ERROR);

  expect((await logger.listEntries())[0].operation).toBe('recognizeText');
});

test('replaces invalid stored content', async () => {
  const { storage, logger } = createLoggerWithStorage();
  await storage.setItem('errorLog', '[{');

  logger.logError('runQuery', ERROR);
  await logger.listEntries();

  expect(await createLogger(storage, CLOCK).listEntries()).toMatchObject([
    { operation: 'runQuery' },
    { operation: 'writeLog' },
  ]);
});

test('does not log a cancelled prompt', async () => {
  const { logger } = createLoggerWithStorage();

  logger.logError('runAction', new AppError('authenticationRequired', 'Cancelled'));

  expect(await logger.listEntries()).toEqual([]);
});

test('logRejection logs a rejection and resolves to null', async () => {
  const { logger } = createLoggerWithStorage();

  expect(await logger.logRejection('fetchPage', Promise.reject(ERROR))).toBeNull();
  expect(await logger.listEntries()).toMatchObject([{ operation: 'fetchPage' }]);
});
