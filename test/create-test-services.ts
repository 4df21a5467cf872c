import { randomUUID } from 'node:crypto';

import { createFakes, type Fakes } from '@/dev/fakes/create-fakes';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createNodeSqlConnection } from '@/test/node-sql-connection';
import { createRecordedImageAnalyzer, createRecordedImageProcessor } from '@/test/recorded-image';

export type TestServices = Omit<Services, keyof Fakes> & Fakes;

/** Wednesday 10 March 2027, 10:00 in New York. */
const STOPPED_CLOCK: Clock = {
  getTime: () => Date.parse('2027-03-10T15:00:00Z'),
  getTimeZone: () => 'America/New_York',
  getLocale: () => 'en-US',
  addTickListener: () => () => {},
};

/** Creates fakes, with photo and notification permission granted, and an empty SQLite database. */
export function createTestServices(): TestServices {
  const clock = createFakeClock(STOPPED_CLOCK);
  const fileStore = createFakeFileStore(clock);
  const fakes = createFakes(clock, fileStore, createRecordedImageAnalyzer(fileStore));
  fakes.photoLibrary.permission = 'granted';
  fakes.notifier.permission = 'granted';
  return {
    ...fakes,
    imageProcessor: createRecordedImageProcessor(fileStore),
    sqlConnection: createNodeSqlConnection(),
    MapView: null,
    createUuid: () => randomUUID(),
  };
}
