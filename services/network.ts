import { fetch } from 'expo/fetch';
import { getNetworkStateAsync } from 'expo-network';

interface PageRequest {
  url: string;
  timeoutMs: number;
  /** The body is truncated at this length. */
  maxBytes: number;
}

export interface Network {
  /** Reads the system's connection state and sends nothing. */
  isOnline(): Promise<boolean>;
  /** Sends no cookies. Rejects on a timeout, a connection failure or a status other than 2xx. */
  fetchPage(request: PageRequest): Promise<string>;
}

async function readText(body: ReadableStream<Uint8Array>, maxBytes: number): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let remainingBytes = maxBytes;
  while (remainingBytes > 0) {
    const { done, value } = await reader.read();
    if (done) return text;
    text += decoder.decode(value.subarray(0, remainingBytes), { stream: true });
    remainingBytes -= value.length;
  }
  return text;
}

async function fetchPage({ url, timeoutMs, maxBytes }: PageRequest): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // Both platforms block cleartext requests.
    const response = await fetch(url.replace(/^http:/i, 'https:'), {
      credentials: 'omit',
      headers: { Accept: 'text/html' },
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    return response.body === null ? '' : await readText(response.body, maxBytes);
  } finally {
    clearTimeout(timer);
    // Stops the download of an unread or truncated body.
    controller.abort();
  }
}

export function createDeviceNetwork(): Network {
  return {
    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    fetchPage,
  };
}
