import type { AppIntentInvocation } from 'expo-app-intents';
import { setImmediate as flushPromises } from 'node:timers/promises';

import type { ExternalRequest } from '@/services/external-request';
import { createAppIntentSource } from '@/services/system/app-intents';
import { createTestLogger } from '@/test/test-logger';

const mockInvocations = new Map<string, AppIntentInvocation>();

jest.mock('expo-app-intents', () => ({
  addAppIntentListener: () => ({ remove: () => {} }),
  getPendingInvocationsAsync: async () => [...mockInvocations.values()],
  removePendingInvocationAsync: async (id: string) => mockInvocations.delete(id),
}));

function dispatchIntent(name: string, params: Record<string, string> = {}): void {
  mockInvocations.set(name, { id: name, name, params, createdAt: 0 });
}

async function collectLaunchRequests(): Promise<ExternalRequest[]> {
  const requests: ExternalRequest[] = [];
  createAppIntentSource(createTestLogger())((request) => requests.push(request));
  await flushPromises();
  return requests;
}

test('converts the screenshot intent to a shortcut import link', async () => {
  dispatchIntent('importLatestScreenshot');

  expect(await collectLaunchRequests()).toEqual([
    { type: 'link', url: 'nableaf://import?source=shortcut' },
  ]);
});

test('converts the image intent to an image request from a shortcut', async () => {
  dispatchIntent('importImage', { uri: 'file:///cache/image' });

  expect(await collectLaunchRequests()).toMatchObject([
    { type: 'images', sources: [{ uri: 'file:///cache/image' }], isFromShortcut: true },
  ]);
});

test('converts a Spotlight result to a link to its leaf', async () => {
  dispatchIntent('openLeaf', { leafId: 'leaf-1' });

  expect(await collectLaunchRequests()).toEqual([
    { type: 'link', url: 'nableaf://leaf/leaf-1?source=shortcut' },
  ]);
});

test('does not report an invocation again at the next launch', async () => {
  dispatchIntent('importLatestScreenshot');
  await collectLaunchRequests();

  expect(await collectLaunchRequests()).toEqual([]);
});

test('discards an unknown invocation', async () => {
  dispatchIntent('removedIntent');

  expect(await collectLaunchRequests()).toEqual([]);
  expect(mockInvocations.size).toBe(0);
});
