import { createLinkSource } from '@/services/external-request';

let mockLaunchUrl: string | null = 'nableaf://import';
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  getLinkingURL: () => mockLaunchUrl,
  clearInitialURL() {
    mockLaunchUrl = null;
  },
}));

it('reports the launch link to the first subscription only', () => {
  const subscribe = createLinkSource();
  const listener = jest.fn();

  const unsubscribe = subscribe(listener);
  unsubscribe();
  subscribe(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'link', url: 'nableaf://import' }]]);
});
