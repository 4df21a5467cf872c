import { findTimeZoneInText, findZoneCity } from '@/domain/time/city-search';

describe('findTimeZoneInText', () => {
  it.each([
    ['4 Mill Lane, London', 'Europe/London'],
    ['O2 Arena London', 'Europe/London'],
    ['The Old Forge, Little Snoring NR21 0AA', 'Europe/London'],
    ['99 Dundas St, London, Ontario', 'America/Toronto'],
    ['London ON N6A 6K1', 'America/Toronto'],
    ['Paris, TX', 'America/Chicago'],
    ['Portland, ME 04101', 'America/New_York'],
    ['El Paso, Texas, USA', 'America/Denver'],
    ['Emeryville, CA', 'America/Los_Angeles'],
    ['Berlin, DE', 'Europe/Berlin'],
    ['München Hbf', 'Europe/Berlin'],
    ['Via Roma 8, 10121 Torino', 'Europe/Rome'],
    ['Hotel Bristol, Vienna', 'Europe/Vienna'],
    ['12 High St, Fremantle WA 6160', 'Australia/Perth'],
    ['Hakone, Japan', 'Asia/Tokyo'],
    ['austin, tx 78702', 'America/Chicago'],
  ])('reads %j as %s', (text, expected) => {
    expect(findTimeZoneInText(text, 'America/New_York')).toBe(expected);
  });

  it.each([
    '12 Paris Street',
    'Café de Paris',
    'Boston Pizza',
    'Texas Roadhouse',
    'Little Tokyo',
    'Apollo Theatre, Victoria',
    'Main Street, United States',
    'Cambridge',
    'Room 4, 10:30 AM',
    '',
  ])('finds no zone in %j', (text) => {
    expect(findTimeZoneInText(text)).toBeNull();
  });

  it('chooses the city in nearbyTimeZone among cities with one name', () => {
    expect(findTimeZoneInText('Birmingham', 'America/Chicago')).toBe('America/Chicago');
  });
});

describe('findZoneCity', () => {
  it('returns the city that is in timeZone', () => {
    expect(findZoneCity('Flight from Denver to Austin', 'America/Chicago')).toBe('Austin');
  });

  it('returns null when no named city is in timeZone', () => {
    expect(findZoneCity('Denver', 'America/Chicago')).toBeNull();
  });
});
