import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

const BACK_CONTROL_SELECTOR =
  '[aria-label="Back"], [aria-label="Close"], [role="tab"][aria-label="Home"]';

/** React Navigation adds no back listener in a browser, so this presses the equivalent control. */
function pressBackControl(): void {
  [...document.body.querySelectorAll<HTMLElement>(BACK_CONTROL_SELECTOR)]
    .find((control) => control.checkVisibility())
    ?.click();
}

/** Makes Escape act as Android's back button, which react-native-web does not implement. */
export function bindBackButtonToEscape(): void {
  const listeners = new Set<BackListener>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key !== 'Escape') return;
    const isHandled = [...listeners].reverse().some((listener) => listener());
    if (!isHandled) pressBackControl();
  }

  // A focused text input stops the event before the bubbling phase.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
