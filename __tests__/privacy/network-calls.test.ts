import { readdirSync, readFileSync } from 'node:fs';

const SHIPPED_DIRECTORIES = [
  'app',
  'app-intents',
  'components',
  'constants',
  'database',
  'domain',
  'extraction',
  'hooks',
  'modules',
  'services',
  'store',
  'targets',
  'widgets',
  'workflows',
];

function findSourceFiles(pattern: RegExp): string[] {
  return SHIPPED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((path) => /\.(tsx?|swift|kt)$/.test(path))
    .filter((path) => pattern.test(readFileSync(path, 'utf8')));
}

describe('shipped source', () => {
  it('uses a network API only in the network service', () => {
    const networkApi =
      /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|URLSession|HttpURLConnection|okhttp|[gG]eocodeAsync|get\w+PushToken)/;

    expect(findSourceFiles(networkApi)).toEqual(['services/network.ts']);
  });

  it('fetches a page only in the price check', () => {
    expect(findSourceFiles(/\.fetchPage\(/)).toEqual([expect.stringMatching(/price/)]);
  });

  it('imports Mapbox only in the map view', () => {
    expect(findSourceFiles(/@rnmapbox/)).toEqual([expect.stringMatching(/^services\/map/)]);
  });
});
