import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext } from '@/test/create-test-context';
import { prepareImport } from '@/workflows/import/prepare-import';

const PNG_WIDTH_OFFSET = 16;

describe('prepareImport', () => {
  it('uses the decoded size when the header states another', async () => {
    const context = await createTestContext();
    const { fileStore } = context.services;
    const source = addScreenshot(context.services, { lines: ['Paint'], width: 1179 });
    const bytes = Buffer.from(fileStore.readFile(source.uri));
    bytes.writeUInt32BE(1180, PNG_WIDTH_OFFSET);
    fileStore.writeFile(source.uri, new Uint8Array(bytes));

    expect(await prepareImport(context, source)).toMatchObject({ screenshot: { width: 1179 } });
  });

  it("reads a relative date from the date in a shared file's name", async () => {
    const context = await createTestContext();
    const { uri } = addScreenshot(context.services, { lines: ['Dinner at Lupa tomorrow at 8pm'] });
    const fileName = 'Screenshot_20270309-182000.png';
    context.services.photoLibrary.permission = 'denied';

    const result = await prepareImport(context, { uri, assetId: null, capturedAt: null, fileName });

    expect(result).toMatchObject({ drafts: [{ fields: { start: { date: '2027-03-10' } } }] });
  });
});
