import type { Network } from '@/services/network';

export interface FakeNetwork extends Network {
  isOffline: boolean;
  /** Any other URL responds with status 404. */
  htmlByUrl: Record<string, string | undefined>;
  requestedUrls: string[];
}

export function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isOffline: false,
    htmlByUrl: {},
    requestedUrls: [],
    isOnline: async () => !network.isOffline,
    async fetchPage({ url, maxBytes }) {
      network.requestedUrls.push(url);
      if (network.isOffline) throw new TypeError('Network request failed');
      const html = network.htmlByUrl[url];
      if (html === undefined) throw new Error(`GET ${url} returned status 404`);
      return html.slice(0, maxBytes);
    },
  };
  return network;
}
