import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDeviceDisplay } from '@/services/display';
import { createTestLogger } from '@/test/test-logger';

let mockBrightness: number;
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  async setBrightnessAsync(brightness: number) {
    mockBrightness = brightness;
  },
}));

beforeEach(() => {
  mockBrightness = 0.4;
});

it('holds full brightness while the override is not reverted', async () => {
  createDeviceDisplay(createTestLogger()).maximizeBrightness();
  await flushPromises();
  expect(mockBrightness).toBe(1);
});

it('restores the original brightness after overlapping overrides', async () => {
  const display = createDeviceDisplay(createTestLogger());
  const revertFirst = display.maximizeBrightness();
  await flushPromises();
  const revertSecond = display.maximizeBrightness();

  revertFirst();
  revertSecond();
  await flushPromises();

  expect(mockBrightness).toBe(0.4);
});
