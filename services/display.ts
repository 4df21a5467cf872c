import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Each method returns a function that reverts it. */
export interface Display {
  keepScreenAwake(): () => void;
  maximizeBrightness(): () => void;
  /** Blocks screenshots and the Recents thumbnail on Android. Does nothing on iOS. */
  preventScreenCapture(): () => void;
}

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => {
    deactivateKeepAwake(tag).catch(console.warn);
  };
}

function preventScreenCapture(): () => void {
  // iOS becomes inactive before it captures the thumbnail, so the privacy cover is sufficient.
  if (Platform.OS !== 'android') return () => {};
  const tag = randomUUID();
  preventScreenCaptureAsync(tag).catch(console.warn);
  return () => {
    allowScreenCaptureAsync(tag).catch(console.warn);
  };
}

// Android overrides the brightness of the window. iOS changes the system's own value.
function restoreBrightness(previousBrightness: number): Promise<void> {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(previousBrightness);
}

async function maximizeBrightnessUntil(revertRequest: Promise<void>): Promise<void> {
  const previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  await revertRequest;
  await restoreBrightness(previousBrightness);
}

export function createDeviceDisplay(): Display {
  // Overrides run in sequence, so that none reads another's maximum as the value to restore.
  let brightnessQueue = Promise.resolve();
  return {
    keepScreenAwake,
    preventScreenCapture,
    maximizeBrightness() {
      let requestRevert: () => void;
      const revertRequest = new Promise<void>((resolve) => {
        requestRevert = resolve;
      });
      brightnessQueue = brightnessQueue
        .then(() => maximizeBrightnessUntil(revertRequest))
        .catch(console.warn);
      return () => requestRevert();
    },
  };
}
