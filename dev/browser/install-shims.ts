import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { BackHandler, TextInput } from 'react-native';

import { cancelDragClicks } from '@/dev/browser/cancel-drag-clicks';

type BackListener = () => boolean | null | undefined;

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

/** Escape stands in for Android's back button, which react-native-web does not implement. */
function bindBackHandlerToEscape(): void {
  const listeners = new Set<BackListener>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
}

/** Supplies the phone behaviour that the app relies on and a browser lacks. */
export function installShims(): void {
  setWasmUrl('/vendor/dotlottie-player.wasm');
  bindViewportToBody();
  bindBackHandlerToEscape();
  cancelDragClicks(window);
  // react-native-web lacks this method, which the bottom sheet's text input calls on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}
