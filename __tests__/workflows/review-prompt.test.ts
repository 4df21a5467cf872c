import { insertUserAction } from '@/database/user-action-repository';
import { DAY_MS } from '@/domain/time/duration';
import { createTestContext } from '@/test/create-test-context';
import { TEST_TIME } from '@/test/leaf-builders';
import { takeLoggedOperations } from '@/test/test-logger';
import { requestReviewIfDue } from '@/workflows/review-prompt';

async function createContextWithActions(actionCount = 8) {
  const context = await createTestContext();
  for (let index = 0; index < actionCount; index += 1) {
    await insertUserAction(context.database, {
      type: 'import',
      leaf: null,
      performedAt: TEST_TIME.now,
    });
  }
  return context;
}

test.each([
  ['no review is requested after 7 actions', 7, 0],
  ['a review is requested after 8 actions', 8, 1],
])('%s', async (_description, actionCount, expectedCount) => {
  const context = await createContextWithActions(actionCount);

  await requestReviewIfDue(context);

  expect(context.services.storeReview.requestCount).toBe(expectedCount);
});

test.each([
  ['the request is not repeated 1 ms before 120 days', 120 * DAY_MS - 1, 1],
  ['the request is repeated after 120 days', 120 * DAY_MS, 2],
])('%s', async (_description, elapsedMs, expectedCount) => {
  const context = await createContextWithActions();
  await requestReviewIfDue(context);
  context.services.clock.advanceTime(elapsedMs);

  await requestReviewIfDue(context);

  expect(context.services.storeReview.requestCount).toBe(expectedCount);
});

test('no review is requested in the background', async () => {
  const context = await createContextWithActions();
  context.services.appState.setStatus('background');

  await requestReviewIfDue(context);

  expect(context.services.storeReview.requestCount).toBe(0);
});

test('a failed request does not fail the caller', async () => {
  const context = await createContextWithActions();
  jest
    .spyOn(context.services.storeReview, 'requestReview')
    .mockRejectedValue(new Error('No scene'));

  await expect(requestReviewIfDue(context)).resolves.toBeUndefined();
  expect(takeLoggedOperations()).toEqual(['requestReview']);
});
