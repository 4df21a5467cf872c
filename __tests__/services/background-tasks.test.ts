import { registerTaskAsync } from 'expo-background-task';

import { GEOFENCE_TASK_NAME, registerBackgroundTasks } from '@/services/background-tasks';
import { createTestLogger } from '@/test/test-logger';

const mockTasks: Record<string, (body: object) => Promise<unknown>> = {};
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({ GeofencingEventType: { Enter: 'enter' } }));
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => (mockTasks[name] = task),
}));

const handlers = {
  onPeriodicRun: jest.fn(async () => {}),
  onGeofenceEntry: jest.fn(async () => {}),
};

beforeEach(() => {
  jest.clearAllMocks();
  registerBackgroundTasks(createTestLogger(), handlers);
});

it('registers the task that calls onPeriodicRun', async () => {
  const [[taskName]] = jest.mocked(registerTaskAsync).mock.calls;
  await mockTasks[taskName]({});
  expect(handlers.onPeriodicRun).toHaveBeenCalledTimes(1);
});

it('reports the leaf of an entered geofence', async () => {
  await mockTasks[GEOFENCE_TASK_NAME]({
    data: { eventType: 'enter', region: { identifier: 'leaf-1' } },
  });
  expect(handlers.onGeofenceEntry.mock.calls).toEqual([['leaf-1']]);
});

it('ignores a geofence exit', async () => {
  await mockTasks[GEOFENCE_TASK_NAME]({
    data: { eventType: 'exit', region: { identifier: 'leaf-1' } },
  });
  expect(handlers.onGeofenceEntry).not.toHaveBeenCalled();
});
