import { createWebCipher } from '@/dev/fakes/web-cipher';
import { createDeviceCipher } from '@/services/cipher';
import { createNodeCipher } from '@/test/node-cipher';

// expo-crypto's own Web Crypto backend takes the place of its native one.
jest.mock('expo', () => ({
  NativeModule: class {},
  registerWebModule: (Module: new () => object) => new Module(),
}));
jest.mock('expo-crypto', () => jest.requireActual('@/node_modules/expo-crypto/src/aes'));
jest.mock('@/node_modules/expo-crypto/src/aes/ExpoCryptoAES', () =>
  jest.requireActual('@/node_modules/expo-crypto/src/aes/ExpoCryptoAES.web'),
);

const KEY = new Uint8Array(32).fill(7);
const ADDITIONAL_DATA = Uint8Array.of(9);

it.each([
  [createDeviceCipher, createWebCipher],
  [createWebCipher, createDeviceCipher],
  [createDeviceCipher, createNodeCipher],
  [createNodeCipher, createDeviceCipher],
])('the output of %p is readable by %p', async (createSender, createReceiver) => {
  const [sender, receiver] = [await createSender(KEY), await createReceiver(KEY)];
  const sealedBytes = await sender.encryptBytes(Uint8Array.of(1, 2, 3), ADDITIONAL_DATA);
  expect([...(await receiver.decryptBytes(sealedBytes, ADDITIONAL_DATA))]).toEqual([1, 2, 3]);
});
