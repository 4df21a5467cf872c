import { screen } from '@testing-library/react-native';

import { formatAppLink } from '@/domain/app-link';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';

test.each([
  [true, 1],
  [false, 0],
])(
  'with isSupported %s, the leaf menu has %i Translate rows',
  async (isSupported, expectedCount) => {
    const context = await createTestContext(PRO_SETTINGS);
    context.services.translator.isSupported = isSupported;
    const { id: leafId } = await addLeaf(context, { kind: 'note' });
    context.services.externalRequests.openLink(formatAppLink({ target: 'leaf', leafId }));
    await renderApp(context);

    await pressControl('More actions');

    expect(screen.queryAllByRole('button', { name: 'Translate' })).toHaveLength(expectedCount);
  },
);
