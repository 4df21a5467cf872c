const MAX_CLICK_DISTANCE = 10;

/** On a phone a pan cancels the press under it, but a browser ends a mouse drag with a click. */
export function cancelDragClicks(target: Pick<Window, 'addEventListener'>): void {
  let origin = { clientX: 0, clientY: 0 };

  function recordOrigin({ clientX, clientY }: PointerEvent): void {
    origin = { clientX, clientY };
  }

  function filterClick(event: MouseEvent): void {
    const distance = Math.hypot(event.clientX - origin.clientX, event.clientY - origin.clientY);
    // `detail` is 0 for a click from the keyboard, which has no position.
    if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) event.stopImmediatePropagation();
  }

  target.addEventListener('pointerdown', recordOrigin, { capture: true });
  target.addEventListener('click', filterClick, { capture: true });
}
