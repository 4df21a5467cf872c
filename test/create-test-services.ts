import { hash } from 'node:crypto';

import { createFakes, type Fakes } from '@/dev/fakes/create-fakes';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';
import { TEST_TIME } from '@/test/leaf-builders';
import { createNodeCipher } from '@/test/node-cipher';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import { createRecordedImageAnalyzer, createRecordedImageProcessor } from '@/test/recorded-image';
import { createTestLogger } from '@/test/test-logger';
import { createSeededUuid } from '@/test/test-seed';

export type TestServices = Omit<Services, keyof Fakes> & Fakes;

const STOPPED_CLOCK: Clock = {
  getTime: () => TEST_TIME.now,
  getTimeZone: () => TEST_TIME.timeZone,
  getLocale: () => TEST_TIME.locale,
  addTickListener: () => () => {},
};

/** Creates fakes, with photo and notification permission granted, and an empty SQLite database. */
export function createTestServices(): TestServices {
  const clock = createFakeClock(STOPPED_CLOCK);
  const fileStore = createFakeFileStore(clock);
  // The fakes hash and encrypt with Web Crypto, whose worker threads would race the fake timers.
  fileStore.computeHash = async (uri) => hash('sha256', fileStore.readFile(uri));
  const fakes = createFakes(clock, fileStore, createRecordedImageAnalyzer(fileStore));
  fakes.photoLibrary.permission = 'granted';
  fakes.notifier.permission = 'granted';
  return {
    ...fakes,
    imageProcessor: createRecordedImageProcessor(fileStore),
    logger: createTestLogger(fakes.settingsStorage, clock),
    sqlConnection: createNodeSqlConnection(),
    MapView: null,
    createCipher: createNodeCipher,
    createUuid: createSeededUuid,
  };
}
