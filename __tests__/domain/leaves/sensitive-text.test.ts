import { isSensitiveText } from '@/domain/leaves/sensitive-text';

describe('isSensitiveText', () => {
  it.each([
    ['without separators', '4242424242424242'],
    ['in groups of four', 'Card 4242 4242 4242 4242'],
    ['with hyphens', '5105-1051-0510-5100'],
    ['with no-break spaces', '4242\u00a04242\u00a04242\u00a04242'],
    ['in American Express groups', '3782 822463 10005'],
    ['beside its expiry date', '4242 4242 4242 4242 12/29'],
    ['wrapped across lines', '4242 4242\n4242 4242'],
    ['below an order heading', 'Order summary\n4242 4242 4242 4242'],
    ['after an order number', 'Order number 5512\n4242 4242 4242 4242'],
    ['below a row of labels', 'Order number Card number\n4242 4242 4242 4242'],
  ])('detects a card number %s', (_description, text) => {
    expect(isSensitiveText(text)).toBe(true);
  });

  it.each([
    ['fails the Luhn check', '4242 4242 4242 4241'],
    ['is part of a longer run', '4242 4242 4242 4242 4242 42'],
    ['is a tracking number', 'Tracking number: 4242 4242 4242 4242'],
    ['is an order number', 'ORDER #4242424242424242'],
    ['is a ticket number', 'E-ticket number Seat\n4242424242424242'],
    ['is a timestamp in milliseconds', '1800000000002'],
    ['spans two table cells', '4242424242 424242'],
    ['is masked', 'Visa •••• 4242'],
  ])('ignores a number that %s', (_description, text) => {
    expect(isSensitiveText(text)).toBe(false);
  });

  it.each([
    ['without separators', 'NL91ABNA0417164300'],
    ['in a sentence', 'send it to nl91 abna 0417 1643 00 by Friday'],
    ['with a broken checksum', 'NL92 ABNA 0417 1643 00'],
    ['with O for 0', 'NL91 ABNA O417 1643 OO'],
    ['with a lost character', 'NL91ABNA041716430'],
    ['wrapped across lines', 'ES91 2100 0418\n4502 0005 1332'],
    ['cut off after its label', 'IBAN: ES91 2100'],
  ])('detects an IBAN %s', (_description, text) => {
    expect(isSensitiveText(text)).toBe(true);
  });

  it.each([
    'Wi-Fi PASSWORD: otter',
    'Streaming login\npwd: otter',
    'PW = otter',
    'your pass-\nword is otter',
    'Save your recovery\nkey',
    'Secret Recovery Phrase',
    'Write down this seed phrase',
    'Backup codes',
    'WIFI:T:WPA;S:Attic;P:otter;;',
    'Sort code 20-41-77\nAccount number 5512 0934',
    'A/C No. 50100234567891\nIFSC ABCD0001234',
  ])('detects %j', (text) => {
    expect(isSensitiveText(text)).toBe(true);
  });

  it.each([
    '',
    'Boarding pass\nBA12 Gate 2214 Seat 14A Zone 3 Terminal 5',
    'CH473124829US 12 March 2027',
    'Gas bill\nAccount number 55120934',
    'Call +44 20 7946 0958',
    'Double room, £240 pw',
    'WIFI:T:nopass;S:Library;P:;;',
  ])('ignores %j', (text) => {
    expect(isSensitiveText(text)).toBe(false);
  });
});
