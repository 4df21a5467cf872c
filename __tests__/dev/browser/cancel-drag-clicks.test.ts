import { cancelDragClicks } from '@/dev/browser/cancel-drag-clicks';

it.each([
  { behaviour: 'delivers a click near the pointerdown', clientX: 103, detail: 1, expectedCount: 1 },
  { behaviour: 'cancels a click after a drag', clientX: 160, detail: 1, expectedCount: 0 },
  { behaviour: 'delivers a keyboard click', clientX: 0, detail: 0, expectedCount: 1 },
])('$behaviour', ({ clientX, detail, expectedCount }) => {
  const target = new EventTarget();
  const listener = jest.fn();
  cancelDragClicks(target);
  target.addEventListener('click', listener);

  target.dispatchEvent(Object.assign(new Event('pointerdown'), { clientX: 100, clientY: 0 }));
  target.dispatchEvent(Object.assign(new Event('click'), { clientX, clientY: 0, detail }));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
