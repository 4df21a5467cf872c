import { setWasmUrl } from '@lottiefiles/dotlottie-react';

import { bindBackButtonToEscape } from '@/dev/browser/back-button';
import { cancelDragClicks } from '@/dev/browser/cancel-drag-clicks';

/** `Dimensions` reads the visual viewport, but the app's window is the body. */
function bindViewportToBody(): void {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
    scale: { value: 1 },
  });
  const emitResize = (): void => void window.visualViewport?.dispatchEvent(new Event('resize'));
  new ResizeObserver(emitResize).observe(document.body);
}

/** Supplies the phone behaviour that the app relies on and a browser lacks. */
export function installShims(): void {
  setWasmUrl('/vendor/dotlottie-player.wasm');
  bindViewportToBody();
  bindBackButtonToEscape();
  cancelDragClicks(window);
}
