import { speak } from 'expo-speech';

import { createDeviceSpeechSynthesizer } from '@/services/speech-synthesizer';
import { createTestLogger } from '@/test/test-logger';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => undefined }));

const synthesizer = createDeviceSpeechSynthesizer(createTestLogger());

beforeEach(() => jest.resetAllMocks());

it('splits long text between words into utterances that Android accepts', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => void options?.onDone?.());
  await synthesizer.speakText('simmer '.repeat(600));

  const utterances = jest.mocked(speak).mock.calls.map(([text]) => text.trim());
  expect(utterances).toEqual(['simmer '.repeat(428).trim(), 'simmer '.repeat(172).trim()]);
});

it('resolves a stopped utterance without a native event', async () => {
  const utterance = synthesizer.speakText('Chop the onion.');
  await synthesizer.stopSpeaking();
  await expect(utterance).resolves.toBeUndefined();
});

it('resolves after a timeout when no native event arrives', async () => {
  const utterance = synthesizer.speakText('Chop the onion.');
  await jest.runAllTimersAsync();
  await expect(utterance).resolves.toBeUndefined();
});
