import { createFakeBilling } from '@/dev/fakes/fake-billing';

it.each([
  ['purchased', 'lifetime'],
  ['cancelled', 'none'],
  ['pending', 'none'],
] as const)('after a %s purchase, reports the entitlement %s', async (result, expected) => {
  const billing = createFakeBilling();
  billing.purchaseResult = result;

  await billing.purchaseProduct('lifetime');

  expect(await billing.getEntitlement()).toBe(expected);
});

it('rejects when the store is unreachable', async () => {
  const billing = createFakeBilling();
  billing.connection = 'unreachable';

  await expect(billing.restorePurchases()).rejects.toThrow('unreachable');
});
