import { onTranslateTask } from '@bsky.app/expo-translate-text';
import { Platform } from 'react-native';

import { createDeviceTranslator } from '@/services/translator';

jest.mock('@bsky.app/expo-translate-text', () => ({ onTranslateTask: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

describe('the device translator', () => {
  it.each([
    ['ios', '17.7.2', false],
    ['ios', '18.0', true],
    ['ios', '26.1', true],
    ['android', 26, true],
  ])('on %s %s has isSupported %s', (OS, Version, expected) => {
    Object.assign(Platform, { OS, Version });
    expect(createDeviceTranslator().isSupported).toBe(expected);
  });

  it('rejects a result that is not one string', async () => {
    (onTranslateTask as jest.Mock).mockResolvedValue({ translatedTexts: [] });
    await expect(createDeviceTranslator().translateText('Hola', 'en')).rejects.toThrow('string');
  });
});
