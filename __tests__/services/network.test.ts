import { createDeviceNetwork } from '@/services/network';

const mockFetch = jest.fn<Promise<Response>, [string, { signal: AbortSignal }]>();
jest.mock('expo/fetch', () => ({
  fetch: (...parameters: Parameters<typeof mockFetch>) => mockFetch(...parameters),
}));
jest.mock('expo-network', () => ({}));

const REQUEST = { url: 'https://shop.example/boots', timeoutMs: 60_000, maxBytes: 10 };
const { fetchPage } = createDeviceNetwork();

function setResponseBody(source: UnderlyingDefaultSource<Uint8Array>) {
  mockFetch.mockResolvedValue(new Response(new ReadableStream(source)));
}

function setInfiniteResponseBody() {
  setResponseBody({ pull: (controller) => controller.enqueue(Buffer.from('abcd')) });
}

it('truncates the body at maxBytes', async () => {
  setInfiniteResponseBody();
  expect(await fetchPage(REQUEST)).toBe('abcdabcdab');
});

it('aborts the download of a truncated body', async () => {
  setInfiniteResponseBody();
  await fetchPage(REQUEST);
  expect(mockFetch.mock.lastCall?.[1].signal.aborted).toBe(true);
});

it('decodes a character that spans two chunks', async () => {
  setResponseBody({
    start(controller) {
      for (const byte of Buffer.from('€20')) controller.enqueue(Uint8Array.of(byte));
      controller.close();
    },
  });
  expect(await fetchPage(REQUEST)).toBe('€20');
});

it('requests an http URL over https, without cookies', async () => {
  mockFetch.mockResolvedValue(new Response(''));
  await fetchPage({ ...REQUEST, url: 'http://shop.example/boots' });
  expect(mockFetch.mock.lastCall).toMatchObject([REQUEST.url, { credentials: 'omit' }]);
});

it('rejects an error status', async () => {
  mockFetch.mockResolvedValue(new Response('Forbidden', { status: 403 }));
  await expect(fetchPage(REQUEST)).rejects.toThrow('status 403');
});

it('rejects when no response arrives within timeoutMs', async () => {
  mockFetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
  await Promise.all([
    expect(fetchPage(REQUEST)).rejects.toThrow('Aborted'),
    jest.advanceTimersByTimeAsync(REQUEST.timeoutMs),
  ]);
});
