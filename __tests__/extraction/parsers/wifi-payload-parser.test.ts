import { parseWifiPayload } from '@/extraction/parsers/wifi-payload-parser';

describe('parseWifiPayload', () => {
  it.each([
    ['WIFI:T:WPA;S:Attic;P:otter;;', 'Attic', 'otter'],
    ['wifi:p:otter;s:Attic;;', 'Attic', 'otter'],
    ['WIFI:S:"Attic";P:a\\;b\\:c\\\\;;', 'Attic', 'a;b:c\\'],
    ['WIFI:T:nopass;S:Library;P:;;', 'Library', null],
  ])('reads %j', (payload, networkName, password) => {
    expect(parseWifiPayload(payload)).toEqual({ networkName, password });
  });

  it.each(['https://example.com', 'WiFi: Attic'])('returns null for %j', (payload) => {
    expect(parseWifiPayload(payload)).toBeNull();
  });
});
