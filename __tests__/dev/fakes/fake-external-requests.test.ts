import { createFakeExternalRequests } from '@/dev/fakes/fake-external-requests';

it('delivers a launch request to the first listener only', () => {
  const requests = createFakeExternalRequests();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  requests.openLink('nableaf://import');

  requests.addRequestListener(firstListener);
  requests.addRequestListener(secondListener);

  expect(firstListener.mock.calls).toEqual([[{ type: 'link', url: 'nableaf://import' }]]);
  expect(secondListener).not.toHaveBeenCalled();
});
