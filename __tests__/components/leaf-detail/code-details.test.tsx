import { screen } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';

it('offers the screenshot of a binary code instead of redrawing it', async () => {
  const context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
  const fields = { codeType: 'qr', codeText: '#UT01\u0002x\u009c' } as const;
  await addLeaf(context, { kind: 'code', title: 'Rail pass', fields });
  await renderApp(context);
  await pressControl(/^Rail pass, /);

  await screen.findByRole('button', { name: 'Show the original code' });
  expect(screen.queryByRole('image', { name: 'QR code' })).toBeNull();
});
