import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';

async function openPolicyFromPaywall({ publicUrl = '', contactEmail = '' } = {}) {
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = publicUrl;
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = contactEmail;
  const context = await createTestContext();
  await renderApp(context);
  await pressControl('Settings', 'tab');
  await pressControl('Get Nableaf Pro');
  await pressControl('Privacy policy');
  await screen.findByRole('header', { name: 'The error log' });
  return context.services.linkOpener;
}

test('the policy links to its configured address', async () => {
  const linkOpener = await openPolicyFromPaywall({ publicUrl: 'https://example.com/privacy' });
  await pressControl('Read this policy online');
  expect(linkOpener.openedUrls).toEqual(['https://example.com/privacy']);
});

test('the policy names its configured contact', async () => {
  await openPolicyFromPaywall({ contactEmail: 'privacy@example.com' });
  expect(screen.getByText(/Send questions to privacy@example.com/)).toBeOnTheScreen();
});

test('the policy has no links without configuration', async () => {
  await openPolicyFromPaywall();
  expect(screen.queryByRole('button', { name: /online|Email/ })).toBeNull();
});
