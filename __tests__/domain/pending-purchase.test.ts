import { isPurchasePending } from '@/domain/pending-purchase';
import { DAY_MS } from '@/domain/time/duration';

test.each([
  [3 * DAY_MS - 1, true],
  [3 * DAY_MS, false],
])('%i ms after the request, isPurchasePending is %s', (elapsedMs, expected) => {
  expect(isPurchasePending(0, elapsedMs)).toBe(expected);
});
