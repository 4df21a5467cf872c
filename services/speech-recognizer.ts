import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Logger } from '@/services/logger';
import { createTranscriptTracker } from '@/services/transcript-tracker';

/** `unsupported` means that the device cannot recognise speech without a server. */
export type RecognitionAccess = 'granted' | 'denied' | 'unsupported';

export interface SpeechRecognizer {
  requestAccess(): Promise<RecognitionAccess>;
  /**
   * Reports each utterance once, whole and in lower case, when the speaker pauses. The returned
   * function stops listening.
   */
  startListening(listener: (transcript: string) => void): () => void;
}

const RESTART_DELAY_MS = 500;
/** An utterance ends when its transcript has not changed for this long. */
const UTTERANCE_TIMEOUT_MS = 800;
const PERMANENT_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'not-allowed',
  'service-not-allowed',
  'language-not-supported',
];
const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  // Before iOS 18, a continuous session gives no final result until it stops.
  interimResults: true,
  // The library's default mode, `measurement`, lowers the volume of synthesised speech.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** Returns an English locale that is recognised on the device. Android 12 and earlier list none. */
async function findOnDeviceLocale(): Promise<string | null> {
  if (!recognition.supportsOnDeviceRecognition()) return null;
  const { installedLocales } = await recognition.getSupportedLocales({});
  const englishLocales = installedLocales.filter((locale) => locale.startsWith('en-'));
  const deviceLocale = getLocales()[0].languageTag;
  if (englishLocales.includes(deviceLocale)) return deviceLocale;
  // On iOS the support check covers only the device's locale, and another one could use a server.
  return Platform.OS === 'ios' ? null : (englishLocales[0] ?? null);
}

function startListening(logger: Logger, listener: (transcript: string) => void): () => void {
  const tracker = createTranscriptTracker();
  let isStopped = false;
  let transcript = '';
  let utteranceTimer: ReturnType<typeof setTimeout> | undefined;

  function reportUtterance(): void {
    const newWords = tracker.extractNewWords(transcript);
    if (newWords.length > 0) listener(newWords.join(' '));
  }

  function updateTranscript(nextTranscript: string): void {
    // An empty result must not discard words that have not been reported.
    if (nextTranscript === transcript || nextTranscript === '') return;
    transcript = nextTranscript;
    clearTimeout(utteranceTimer);
    utteranceTimer = setTimeout(reportUtterance, UTTERANCE_TIMEOUT_MS);
  }

  function finishTranscript(): void {
    reportUtterance();
    transcript = '';
    tracker.resetTranscript();
  }

  async function startSession(): Promise<void> {
    const [locale, state] = await Promise.all([findOnDeviceLocale(), recognition.getStateAsync()]);
    if (isStopped || locale === null || state !== 'inactive') return;
    recognition.start({ ...RECOGNITION_OPTIONS, lang: locale });
  }

  const subscriptions = [
    recognition.addListener('result', ({ results, isFinal }) => {
      updateTranscript(results[0]?.transcript ?? '');
      if (isFinal) finishTranscript();
    }),
    recognition.addListener('error', ({ error }) => {
      if (PERMANENT_ERRORS.includes(error)) isStopped = true;
    }),
    // The system ends a session after silence or an interruption.
    recognition.addListener('end', () => {
      finishTranscript();
      setTimeout(
        () => logger.logRejection('startSpeechRecognition', startSession()),
        RESTART_DELAY_MS,
      );
    }),
  ];
  void logger.logRejection('startSpeechRecognition', startSession());

  return () => {
    isStopped = true;
    clearTimeout(utteranceTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    recognition.abort();
  };
}

export function createDeviceSpeechRecognizer(logger: Logger): SpeechRecognizer {
  return {
    async requestAccess() {
      const locale = await logger.logRejection('findOnDeviceLocale', findOnDeviceLocale());
      if (locale === null) return 'unsupported';
      return (await recognition.requestMicrophonePermissionsAsync()).granted ? 'granted' : 'denied';
    },
    startListening: (listener) => startListening(logger, listener),
  };
}
