import { createFields } from '@/domain/leaves/leaf-fields';
import { getQrPayload } from '@/domain/presentation/qr-payload';

test('a Wi-Fi payload escapes the delimiters in its name and password', () => {
  const fields = createFields('code', { codeType: 'wifi', networkName: 'A;B', codeText: 'c:d\\e' });

  expect(getQrPayload(fields)).toBe('WIFI:T:WPA;S:A\\;B;P:c\\:d\\\\e;;');
});

test('a network without a password has an open payload', () => {
  const fields = createFields('code', { codeType: 'wifi', networkName: 'Cafe' });

  expect(getQrPayload(fields)).toBe('WIFI:T:nopass;S:Cafe;;');
});

test('a discount code has no payload', () => {
  expect(getQrPayload(createFields('code', { codeText: 'SAVE10' }))).toBeNull();
});
