import { parseBoardingPassBarcode } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';

const createPayload = (dayOfYear: string, seat = '034A') =>
  `M1LEE/ANN MS          EX4KP7Q JFKLHRBA 0178 ${dayOfYear}Y${seat}0012 100`;

describe('parseBoardingPassBarcode', () => {
  it('reads the fields of a leg', () => {
    expect(parseBoardingPassBarcode(createPayload('071'), '2027-03-11')).toEqual([
      {
        flightNumber: 'BA 178',
        originCode: 'JFK',
        originName: 'New York',
        destinationCode: 'LHR',
        destinationName: 'London',
        date: '2027-03-12',
        bookingReference: 'X4KP7Q',
        seat: '34A',
        passengerName: 'Ann Lee',
      },
    ]);
  });

  it.each([
    ['001', '2026-12-31', '2027-01-01'],
    ['365', '2027-01-02', '2026-12-31'],
    ['060', '2028-02-27', '2028-02-29'],
    ['   ', '2027-03-11', null],
  ])('reads day %j, captured on %s, as %s', (dayOfYear, referenceDate, expected) => {
    expect(parseBoardingPassBarcode(createPayload(dayOfYear), referenceDate)[0].date).toBe(
      expected,
    );
  });

  it('leaves an unassigned seat empty', () => {
    expect(parseBoardingPassBarcode(createPayload('071', 'GATE'), '2027-03-11')[0].seat).toBeNull();
  });

  it.each([
    '',
    'https://example.com/tickets/1234567890/show-at-the-gate',
    'M1 MOTORWAY IS CLOSED BETWEEN JUNCTIONS NINE AND TEN',
    createPayload('071').slice(0, 37),
  ])('returns no legs for %j', (payload) => {
    expect(parseBoardingPassBarcode(payload, '2027-03-11')).toEqual([]);
  });
});
