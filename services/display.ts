import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Logger } from '@/services/logger';

/** Each method returns a function that reverts it. */
export interface Display {
  keepScreenAwake(): () => void;
  maximizeBrightness(): () => void;
  /** Blocks screenshots and the Recents thumbnail on Android. Does nothing on iOS. */
  preventScreenCapture(): () => void;
}

function keepScreenAwake(logger: Logger): () => void {
  const tag = randomUUID();
  void logger.logRejection('activateKeepAwake', activateKeepAwakeAsync(tag));
  return () => {
    void logger.logRejection('deactivateKeepAwake', deactivateKeepAwake(tag));
  };
}

function preventScreenCapture(logger: Logger): () => void {
  // iOS becomes inactive before it captures the thumbnail, so the privacy cover is sufficient.
  if (Platform.OS !== 'android') return () => {};
  const tag = randomUUID();
  void logger.logRejection('preventScreenCapture', preventScreenCaptureAsync(tag));
  return () => {
    void logger.logRejection('allowScreenCapture', allowScreenCaptureAsync(tag));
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

export function createDeviceDisplay(logger: Logger): Display {
  // Overrides run in sequence, so that none reads another's maximum as the value to restore.
  let brightnessQueue: Promise<unknown> = Promise.resolve();
  return {
    keepScreenAwake: () => keepScreenAwake(logger),
    preventScreenCapture: () => preventScreenCapture(logger),
    maximizeBrightness() {
      let requestRevert: () => void;
      const revertRequest = new Promise<void>((resolve) => {
        requestRevert = resolve;
      });
      brightnessQueue = brightnessQueue.then(() =>
        logger.logRejection('maximizeBrightness', maximizeBrightnessUntil(revertRequest)),
      );
      return () => requestRevert();
    },
  };
}
