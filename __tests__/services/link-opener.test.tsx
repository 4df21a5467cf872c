import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceLinkOpener, type MapsTarget } from '@/services/link-opener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const BASE_URL = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });

async function getOpenedUrl(target: MapsTarget) {
  await createDeviceLinkOpener().openMaps(target);
  return jest.mocked(openURL).mock.lastCall?.[0];
}

it('escapes URL syntax in an address', async () => {
  const url = await getOpenedUrl({ query: 'Café #2 &ll=1,2', coordinates: null });
  expect(url).toBe(`${BASE_URL}?q=Caf%C3%A9%20%232%20%26ll%3D1%2C2`);
});

it('labels coordinates with the escaped query', async () => {
  const coordinates = { latitude: 51.5, longitude: -0.12 };
  expect(await getOpenedUrl({ query: 'Lupa (Soho)', coordinates })).toBe(
    Platform.select({
      ios: `${BASE_URL}?q=Lupa%20%28Soho%29&ll=51.500000,-0.120000`,
      android: `${BASE_URL}?q=51.500000,-0.120000(Lupa%20%28Soho%29)`,
    }),
  );
});

it('drops a truncated emoji and keeps a whole one', async () => {
  const url = await getOpenedUrl({ query: '🍕🍕'.slice(0, 3), coordinates: null });
  expect(url).toBe(`${BASE_URL}?q=%F0%9F%8D%95`);
});

it('opens the calendar at a time in the epoch of the platform', async () => {
  await createDeviceLinkOpener().openCalendar(Date.UTC(2001, 0, 2));
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'calshow:86400',
      android: 'content://com.android.calendar/time/978393600000',
    }),
  );
});
