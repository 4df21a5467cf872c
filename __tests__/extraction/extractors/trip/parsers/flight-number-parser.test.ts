import { findFlightNumbers } from '@/extraction/extractors/trip/parsers/flight-number-parser';

describe('findFlightNumbers', () => {
  it.each([
    ['BA178', 'BA 178'],
    ['I am on ba178', 'BA 178'],
    ['KL 0641', 'KL 641'],
    ['6E-204', '6E 204'],
    ['U22041', 'U2 2041'],
    ['AA 1021 Mar 20', 'AA 1021'],
    ['Alaska Airlines AS 12', 'AS 12'],
    ['Flight ZZ 901', 'ZZ 901'],
    ['Delta 1187', 'DL 1187'],
    ['Southwest Airlines Flight #874', 'WN 874'],
    ['Air India Al-675', 'AI 675'],
    ['EKO18', 'EK 18'],
    ['0S 452', 'OS 452'],
  ])('reads %j as %s', (text, expected) => {
    expect(findFlightNumbers(text).map(({ flightNumber }) => flightNumber)).toEqual([expected]);
  });

  it.each([
    'Airbus A320',
    'FLIGHT AT 1030',
    '9:35 AM 12',
    'FR 12 Mar',
    'BA 12:30',
    'ZZ 901',
    'United States 10001',
    'VA 1234567890',
  ])('finds none in %j', (text) => {
    expect(findFlightNumbers(text)).toEqual([]);
  });
});
