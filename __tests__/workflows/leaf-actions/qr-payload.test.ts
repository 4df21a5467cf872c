import { createFields } from '@/domain/leaves/leaf-fields';
import { getQrPayload } from '@/workflows/leaf-actions/qr-payload';

const WIFI_FIELDS = createFields('code', {
  codeType: 'wifi',
  networkName: 'Attic',
  codeText: 'otter',
});

test('a Wi-Fi payload escapes the delimiters in its name and password', () => {
  const fields = createFields('code', { codeType: 'wifi', networkName: 'A;B', codeText: 'c:d\\e' });

  expect(getQrPayload(fields, [])).toBe('WIFI:T:WPA;S:A\\;B;P:c\\:d\\\\e;;');
});

test('a network without a password has an open payload', () => {
  const fields = createFields('code', { codeType: 'wifi', networkName: 'Cafe' });

  expect(getQrPayload(fields, [])).toBe('WIFI:T:nopass;S:Cafe;;');
});

test('a discount code has no payload', () => {
  expect(getQrPayload(createFields('code', { codeText: 'SAVE10' }), [])).toBeNull();
});

test.each([
  'WIFI:T:SAE;S:Attic;P:otter;;',
  'WIFI:S:Attic;T:WEP;P:"otter";H:true;;',
  'WIFI:T:WPA2-EAP;S:Attic;E:PEAP;PH2:MSCHAPV2;I:sam;P:otter;;',
])('the imported payload %s is unchanged', (payload) => {
  const barcodes = [payload, 'WIFI:T:WPA;S:Guest;P:heron;;'];

  expect(getQrPayload(WIFI_FIELDS, [{ barcodes, lines: [] }])).toBe(payload);
});

test('an edited password keeps the security type and the hidden flag', () => {
  const barcodes = ['WIFI:T:SAE;S:Attic;P:old\\;one;H:true;;'];

  expect(getQrPayload(WIFI_FIELDS, [{ barcodes, lines: [] }])).toBe(
    'WIFI:T:SAE;S:Attic;P:otter;H:true;;',
  );
});

test.each([
  ['Security: WEP', null],
  ['WPA3-Personal', null],
  ['WPA2/WPA3-Personal', 'WIFI:T:WPA;S:Attic;P:otter;;'],
])('printed credentials with "%s" give the payload %s', (text, expected) => {
  const lines = [{ text, frame: { left: 0, top: 0, width: 300, height: 40 } }];

  expect(getQrPayload(WIFI_FIELDS, [{ barcodes: [], lines }])).toBe(expected);
});

test.each([
  ['#UT01\u0000x\u009c', null],
  ['ticket\ufffd', null],
  ['Café 🍰\nTable 4', 'Café 🍰\nTable 4'],
])('the content %j gives the payload %j', (codeText, expected) => {
  expect(getQrPayload(createFields('code', { codeType: 'qr', codeText }), [])).toBe(expected);
});
