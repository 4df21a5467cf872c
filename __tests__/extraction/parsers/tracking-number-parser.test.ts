import { getTrackingUrl, parseTrackingNumber } from '@/extraction/parsers/tracking-number-parser';

describe('parseTrackingNumber', () => {
  it.each([
    ['1Z999AA10123456784', 'UPS'],
    ['9400 1118 9922 3197 4284 97', 'USPS'],
    ['ab473124829gb', 'Royal Mail'],
    ['EE473124829IN', 'India Post'],
    ['RR473124829DE', 'Deutsche Post'],
    ['RR473124829PT', null],
    ['TBA309912847561', 'Amazon'],
  ])('identifies %j by its format alone', (text, carrier) => {
    expect(parseTrackingNumber(text, [])).toMatchObject({ carrier, isValid: true });
  });

  it.each([
    ['123456789012', 'FedEx'],
    ['1234567891', 'DHL'],
  ] as const)('accepts %j when the text names %s', (text, carrier) => {
    expect(parseTrackingNumber(text, [carrier])).toMatchObject({ carrier, isValid: true });
  });

  it('rejects a generic format when no carrier is named', () => {
    expect(parseTrackingNumber('123456789012', [])).toBeNull();
  });

  it('reports a failed check digit', () => {
    expect(parseTrackingNumber('1Z999AA10123456785', [])?.isValid).toBe(false);
  });

  it('repairs look-alike letters when the check digit confirms the result', () => {
    expect(parseTrackingNumber('lZ999AA1O123456784', [])?.trackingNumber).toBe(
      '1Z999AA10123456784',
    );
  });

  it('rejects a repair that fails the check digit', () => {
    expect(parseTrackingNumber('lZ999AA1O123456785', [])).toBeNull();
  });
});

describe('getTrackingUrl', () => {
  it.each([
    ['fed ex', '1234 5678 9012', 'https://www.fedex.com/fedextrack/?trknbr=123456789012'],
    [null, '1Z999AA10123456784', 'https://www.ups.com/track?tracknum=1Z999AA10123456784'],
    ['UPS', 'A&B=$&', 'https://www.ups.com/track?tracknum=A%26B%3D%24%26'],
    ['Swiftway', '447199820', null],
    ['UPS', null, null],
  ])('maps carrier %j and number %j to %j', (carrier, trackingNumber, expectedUrl) => {
    expect(getTrackingUrl(carrier, trackingNumber)).toBe(expectedUrl);
  });
});
