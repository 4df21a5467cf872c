import { FREE_TIER_CONTENT } from '@/domain/system/widget-timeline';
import { createTicketWidget } from '@/services/system/ticket-widget';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: mockUpdateTimeline }) }));
jest.mock('@/widgets/ticket-widget', () => ({}));

function buildTimeline(...startTimes: number[]) {
  return startTimes.map((startAt) => ({ startAt, content: FREE_TIER_CONTENT }));
}

beforeEach(() => jest.resetAllMocks());

it('does not publish again when only the current time has changed', async () => {
  const widget = createTicketWidget();
  await widget.setTimeline(buildTimeline(1, 100));
  await widget.setTimeline(buildTimeline(2, 100));
  expect(mockUpdateTimeline).toHaveBeenCalledTimes(1);
});

it('publishes a future entry that has moved', async () => {
  const widget = createTicketWidget();
  await widget.setTimeline(buildTimeline(1, 100));
  await widget.setTimeline(buildTimeline(1, 200));
  expect(mockUpdateTimeline.mock.lastCall[0][1]).toEqual({
    date: new Date(200),
    props: FREE_TIER_CONTENT,
  });
});

it('publishes the same timeline again after a failure', async () => {
  const widget = createTicketWidget();
  mockUpdateTimeline.mockImplementationOnce(() => {
    throw new Error('No app group');
  });
  await expect(widget.setTimeline(buildTimeline(1))).rejects.toThrow('No app group');
  await widget.setTimeline(buildTimeline(1));
  expect(mockUpdateTimeline).toHaveBeenCalledTimes(2);
});
