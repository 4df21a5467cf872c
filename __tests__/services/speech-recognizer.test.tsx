import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { createDeviceSpeechRecognizer } from '@/services/speech-recognizer';
import { createTestLogger } from '@/test/test-logger';

const mockEvents = new EventEmitter();
const mockDevice = { languageTag: 'en-GB', isSupported: true };
jest.mock('expo-localization', () => ({ getLocales: () => [mockDevice] }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => mockDevice.isSupported,
    getSupportedLocales: async () => ({ installedLocales: ['en-US', 'en-GB', 'fr-FR'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    getStateAsync: async () => 'inactive',
    start: jest.fn(),
    abort: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      mockEvents.on(eventName, listener);
      return { remove: () => mockEvents.off(eventName, listener) };
    },
  },
}));

const { start } = jest.mocked(ExpoSpeechRecognitionModule);
const recognizer = createDeviceSpeechRecognizer(createTestLogger());
const listener = jest.fn();

async function startListening() {
  const stopListening = recognizer.startListening(listener);
  await jest.runAllTimersAsync();
  return stopListening;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
  Object.assign(mockDevice, { languageTag: 'en-GB', isSupported: true });
});

it('requires on-device recognition in the device locale', async () => {
  await startListening();
  expect(start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true, lang: 'en-GB' }]]);
});

it('does not start without on-device support', async () => {
  mockDevice.isSupported = false;
  await startListening();
  expect(start).not.toHaveBeenCalled();
});

it('accepts a non-English device locale on Android only', async () => {
  mockDevice.languageTag = 'fr-FR';
  const expected = Platform.select({ ios: 'unsupported', android: 'granted' });
  expect(await recognizer.requestAccess()).toBe(expected);
});

it('reports a word once for each utterance', async () => {
  await startListening();
  for (const isFinal of [false, true, false, true]) {
    mockEvents.emit('result', { isFinal, results: [{ transcript: 'Next' }] });
  }
  expect(listener.mock.calls).toEqual([['next'], ['next']]);
});

it('reports interim results as one utterance after a pause', async () => {
  await startListening();
  for (const transcript of ['Back', 'Back in a', 'Back in a minute']) {
    mockEvents.emit('result', { isFinal: false, results: [{ transcript }] });
    await jest.advanceTimersByTimeAsync(400);
  }
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([['back in a minute']]);
});

it('discards an unfinished utterance when listening stops', async () => {
  const stopListening = await startListening();
  mockEvents.emit('result', { isFinal: false, results: [{ transcript: 'Next' }] });
  stopListening();
  await jest.runAllTimersAsync();
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['restarts', 'no-speech', 2],
  ['does not restart', 'not-allowed', 1],
])('%s after a session ends with the error %s', async (_description, error, expectedStartCount) => {
  await startListening();
  mockEvents.emit('error', { error });
  mockEvents.emit('end');
  await jest.runAllTimersAsync();
  expect(start).toHaveBeenCalledTimes(expectedStartCount);
});

it('cancels a pending restart when listening stops', async () => {
  const stopListening = await startListening();
  mockEvents.emit('end');
  stopListening();
  await jest.runAllTimersAsync();
  expect(start).toHaveBeenCalledTimes(1);
});
