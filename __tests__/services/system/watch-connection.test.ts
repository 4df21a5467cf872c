import { setImmediate as flushPromises } from 'node:timers/promises';

import { createWatchConnection } from '@/services/system/watch-connection';
import { createTestLogger } from '@/test/test-logger';

const REPORT = { reportId: 'report-1', leafId: 'leaf-1' };
const mockModule = { takeReports: jest.fn(), addListener: jest.fn() };

jest.mock('@/modules/watch-session', () => ({ getWatchSessionModule: () => mockModule }));

async function subscribeToReports(storedPayloads: object[]): Promise<jest.Mock> {
  const listener = jest.fn();
  mockModule.takeReports.mockResolvedValueOnce(storedPayloads);
  createWatchConnection(createTestLogger()).addReportListener(listener);
  await flushPromises();
  return listener;
}

it('delivers a report that was stored before the subscription', async () => {
  const listener = await subscribeToReports([REPORT]);

  expect(listener.mock.calls).toEqual([[REPORT]]);
});

it('delivers a report that arrives after the subscription', async () => {
  const listener = await subscribeToReports([]);
  const [, emitReportEvent] = mockModule.addListener.mock.lastCall;

  mockModule.takeReports.mockResolvedValueOnce([REPORT]);
  emitReportEvent();
  await flushPromises();

  expect(listener.mock.calls).toEqual([[REPORT]]);
});

it('skips a malformed payload and delivers the next', async () => {
  const listener = await subscribeToReports([{ leafId: 'leaf-2' }, REPORT]);

  expect(listener.mock.calls).toEqual([[REPORT]]);
});
