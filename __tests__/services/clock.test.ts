import { getCalendars, getLocales } from 'expo-localization';

import { formatTime } from '@/domain/time/date-format';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';
import { createDeviceClock } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getDeviceLocale(regionCode: string, uses24hourClock: boolean | null): string {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode: 'en', regionCode }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
  return createDeviceClock().getLocale();
}

it.each([
  ['US', true, '00:30'],
  ['GB', false, '12:30 am'],
  ['US', null, '12:30 AM'],
])('formats a time in region %s with uses24hourClock %s as %s', (region, is24Hour, expected) => {
  const locale = getDeviceLocale(region, is24Hour);

  expect(formatTime('00:30', locale).replace(/\s/g, ' ')).toBe(expected);
});

it('keeps the region of a locale that has an hour cycle', () => {
  expect(getLocaleRegion(getDeviceLocale('GB', true))).toBe('GB');
});

it.each([null, 'Etc/Unknown'])('reports the UTC offset when the device zone is %s', (timeZone) => {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(210);

  expect(createDeviceClock().getTimeZone()).toBe('GMT-03:30');
});
