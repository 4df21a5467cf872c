import { setImmediate } from 'node:timers/promises';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext } from '@/test/create-test-context';
import { EVENT_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { listDocumentPaths } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';
import { runImportRequest } from '@/workflows/import/import-request';

describe('runImportRequest', () => {
  it.each(['recognized', 'failed'] as const)(
    'stores nothing when aborted during a recognition that ends as "%s"',
    async (recognitionResult) => {
      const context = await createTestContext();
      context.services.imageAnalyzer.recognitionResult = recognitionResult;
      addScreenshot(context.services, { lines: EVENT_LINES });
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => controller.abort() };

      await runImportRequest(context, { type: 'latest' }, options);
      await setImmediate();

      expect(await listStoredLeaves(context)).toEqual([]);
      expect(listDocumentPaths(context)).toEqual([]);
      expect(takeLoggedOperations()).toEqual(
        recognitionResult === 'failed' ? ['recognizeText'] : [],
      );
    },
  );

  it('keeps the files of a note saved from an image without text', async () => {
    const context = await createTestContext();
    addScreenshot(context.services, { lines: [] });
    const controller = new AbortController();

    const outcome = await runImportRequest(
      context,
      { type: 'latest' },
      { signal: controller.signal },
    );
    controller.abort();
    await setImmediate();

    expect(outcome.status).toBe('savedAsNote');
    expect(listDocumentPaths(context)).toHaveLength(2);
  });

  it('is dismissed when the picker is cancelled', async () => {
    const { signal } = new AbortController();

    const outcome = await runImportRequest(
      await createTestContext(),
      { type: 'picker' },
      { signal },
    );

    expect(outcome).toEqual({ status: 'dismissed' });
  });
});
