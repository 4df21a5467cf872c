import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext } from '@/test/create-test-context';
import { EVENT_LINES, listStoredLeaves } from '@/test/import-fixtures';
import { listDocumentPaths } from '@/test/stored-data';
import { takeLoggedOperations } from '@/test/test-logger';
import { startImportRequest } from '@/workflows/import/import-request';

describe('startImportRequest', () => {
  it.each(['recognized', 'failed'] as const)(
    'stores nothing when closed during a recognition that ends as "%s"',
    async (recognitionResult) => {
      const context = await createTestContext();
      context.services.imageAnalyzer.recognitionResult = recognitionResult;
      addScreenshot(context.services, { lines: EVENT_LINES });

      await new Promise((resolve) => {
        const request = startImportRequest(context, { type: 'latest' }, ({ stage }) => {
          if (stage === 'recognizing') resolve(request.closeRequest());
        });
      });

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

    const request = startImportRequest(context, { type: 'latest' });
    const outcome = await request.outcome;
    await request.closeRequest();

    expect(outcome.status).toBe('savedAsNote');
    expect(listDocumentPaths(context)).toHaveLength(2);
  });

  it('is dismissed when the picker is cancelled', async () => {
    const outcome = await startImportRequest(await createTestContext(), { type: 'picker' }).outcome;

    expect(outcome).toEqual({ status: 'dismissed' });
  });
});
