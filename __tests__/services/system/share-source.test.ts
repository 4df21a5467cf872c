import type { SharePayload } from 'expo-sharing';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createShareSource } from '@/services/system/share-source';
import { createTestLogger, takeLoggedOperations } from '@/test/test-logger';

/** File contents by URI. */
const mockFiles = new Map<string, string>();
const mockPayloads: SharePayload[] = [];

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-linking', () => ({ addEventListener: () => ({ remove: () => {} }) }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [...mockPayloads],
  clearSharedPayloads: () => mockPayloads.splice(0).forEach(({ value }) => mockFiles.delete(value)),
}));
jest.mock('expo-file-system', () => {
  const createFile = (...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      name: uri.split('/').at(-1),
      delete: () => mockFiles.delete(uri),
      async copy(destination: { uri: string }) {
        const content = mockFiles.get(uri);
        if (content === undefined) throw new Error(`No such file: ${uri}`);
        mockFiles.set(destination.uri, content);
      },
    };
  };
  const createInbox = () => ({
    toString: () => 'inbox',
    create: () => {},
    list: () =>
      [...mockFiles.keys()].filter((uri) => uri.startsWith('inbox/')).map((uri) => createFile(uri)),
  });
  return {
    File: jest.fn(createFile),
    Directory: jest.fn(createInbox),
    Paths: { basename: (uri: string) => uri.split('/').at(-1) },
  };
});

function shareImage(uri: string, content: string): void {
  mockFiles.set(uri, content);
  mockPayloads.push({ shareType: 'image', value: uri });
}

async function collectSharedUris(): Promise<string[]> {
  const uris: string[] = [];
  createShareSource(createTestLogger())((request) => {
    if (request.type === 'images') uris.push(...request.sources.map(({ uri }) => uri));
  });
  await flushPromises();
  return uris;
}

beforeEach(() => mockFiles.clear());

test('reports copies that outlive the shared files', async () => {
  shareImage('shared/first', 'first image');
  shareImage('shared/second', 'second image');

  const uris = await collectSharedUris();

  expect(uris.map((uri) => mockFiles.get(uri))).toEqual(['first image', 'second image']);
});

test('reads a share on foreground when no link arrived', async () => {
  const uris = await collectSharedUris();
  shareImage('shared/first', 'first image');

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await flushPromises();

  expect(uris.map((uri) => mockFiles.get(uri))).toEqual(['first image']);
});

test('does not report a share again at the next launch', async () => {
  shareImage('shared/first', 'first image');
  await collectSharedUris();

  expect(await collectSharedUris()).toEqual([]);
});

test('reports an unreadable image by its original URI', async () => {
  mockPayloads.push({ shareType: 'image', value: 'shared/missing' });

  expect(await collectSharedUris()).toEqual(['shared/missing']);
  expect(takeLoggedOperations()).toEqual(['copySharedImage']);
});

test('ignores a shared web address', async () => {
  mockPayloads.push({ shareType: 'url', value: 'https://example.com/image.png' });

  expect(await collectSharedUris()).toEqual([]);
});

test('deletes copies that are more than a day old', async () => {
  const recentUri = `inbox/${Date.now() - HOUR_MS}-recent`;
  mockFiles.set(recentUri, 'image').set(`inbox/${Date.now() - DAY_MS - 1}-expired`, 'image');

  await collectSharedUris();

  expect([...mockFiles.keys()]).toEqual([recentUri]);
});
