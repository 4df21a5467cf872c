import type { Display } from '@/services/display';

export interface FakeDisplay extends Display {
  isKeptAwake(): boolean;
  isBrightnessMaximized(): boolean;
  isScreenCapturePrevented(): boolean;
}

function acquireLock(locks: Set<symbol>): () => void {
  const lock = Symbol();
  locks.add(lock);
  return () => void locks.delete(lock);
}

export function createFakeDisplay(): FakeDisplay {
  const wakeLocks = new Set<symbol>();
  const brightnessLocks = new Set<symbol>();
  const captureLocks = new Set<symbol>();
  return {
    isKeptAwake: () => wakeLocks.size > 0,
    isBrightnessMaximized: () => brightnessLocks.size > 0,
    isScreenCapturePrevented: () => captureLocks.size > 0,
    keepScreenAwake: () => acquireLock(wakeLocks),
    maximizeBrightness: () => acquireLock(brightnessLocks),
    preventScreenCapture: () => acquireLock(captureLocks),
  };
}
