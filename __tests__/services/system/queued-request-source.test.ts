import { setImmediate as flushPromises } from 'node:timers/promises';

import { createEmitter } from '@/dev/fakes/emitter';
import type { ExternalRequest } from '@/services/external-request';
import { createQueuedRequestSource } from '@/services/system/queued-request-source';
import { createTestLogger, takeLoggedOperations } from '@/test/test-logger';

const REQUEST: ExternalRequest = { type: 'link', url: 'nableaf://import' };

function createQueue(pendingRequests: ExternalRequest[]) {
  const changes = createEmitter();
  // Reading and removing are separate steps, as in native storage.
  const takeRequests = jest.fn(async () => {
    const requests = await Promise.resolve([...pendingRequests]);
    pendingRequests.splice(0, requests.length);
    return requests;
  });
  const subscribe = createQueuedRequestSource(createTestLogger(), {
    takeRequests,
    addChangeListener: (listener) => ({ remove: changes.addListener(listener) }),
  });
  return { subscribe, takeRequests, emitChange: changes.emitEvent };
}

test('reports a request once when a change event overlaps the initial read', async () => {
  const { subscribe, emitChange } = createQueue([REQUEST]);
  const listener = jest.fn();

  subscribe(listener);
  emitChange();
  await flushPromises();

  expect(listener.mock.calls).toEqual([[REQUEST]]);
});

test('passes a request to the next listener when the first is removed during the read', async () => {
  const { subscribe } = createQueue([REQUEST]);
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  const unsubscribe = subscribe(firstListener);
  unsubscribe();
  subscribe(secondListener);
  await flushPromises();

  expect(firstListener).not.toHaveBeenCalled();
  expect(secondListener.mock.calls).toEqual([[REQUEST]]);
});

test('keeps listening after a failed read', async () => {
  const { subscribe, takeRequests, emitChange } = createQueue([REQUEST]);
  takeRequests.mockRejectedValueOnce(new Error('Storage is unavailable'));
  const listener = jest.fn();

  subscribe(listener);
  emitChange();
  await flushPromises();

  expect(listener.mock.calls).toEqual([[REQUEST]]);
  expect(takeLoggedOperations()).toEqual(['readExternalRequests']);
});
