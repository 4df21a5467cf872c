import { screen } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { importScreenshot } from '@/workflows/import/import-screenshot';

it('offers the screenshot of a binary code instead of redrawing it', async () => {
  const context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
  const fields = { codeType: 'qr', codeText: '#UT01\u0002x\u009c' } as const;
  await addLeaf(context, { kind: 'code', title: 'Rail pass', fields });
  await renderApp(context);
  await pressControl(/^Rail pass, /);

  await screen.findByRole('button', { name: 'Show the original code' });
  expect(screen.queryByRole('image', { name: 'QR code' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Show code' })).toBeVisible();
});

it.each([true, false])('redraws a text code only if it is a QR code (%s)', async (isQrCode) => {
  const context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
  const lines = ['Gym pass', 'Scan this code at the door'];
  const barcodes = ['MEMBER-A'];
  const nonQrBarcodes = isQrCode ? [] : barcodes;
  await importScreenshot(
    context,
    addScreenshot(context.services, { lines, barcodes, nonQrBarcodes }),
  );
  await renderApp(context);
  await pressControl(/^Gym pass, /);

  await screen.findByRole('button', { name: 'Show the original code' });
  expect(screen.queryByLabelText('QR code') !== null).toBe(isQrCode);
});
