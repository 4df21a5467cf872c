import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { takeLoggedErrors } from '@/test/test-logger';

async function pressShareLog(context: TestContext): Promise<void> {
  await renderApp(context);
  await pressControl('Settings', 'tab');
  await pressControl(/^Share error log/);
}

test('shares the logged errors as a text file', async () => {
  const context = await createTestContext();
  const { documents, fileStore, logger } = context.services;
  logger.logError('recognizeText', new Error('Recognition failed'));
  takeLoggedErrors();

  await pressShareLog(context);

  await waitFor(() => expect(documents.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]));
  const text = new TextDecoder().decode(fileStore.readFile(documents.sharedFiles[0].uri));
  expect(text).toContain('2027-03-10T15:00:00.000Z recognizeText (count: 1)');
});

test('says so when the log is empty', async () => {
  await pressShareLog(await createTestContext());

  expect(await screen.findByText(/the log is empty/)).toBeOnTheScreen();
});
