import { createFakeAppState, type FakeAppState } from '@/dev/fakes/fake-app-state';
import { createFakeAuthenticator, type FakeAuthenticator } from '@/dev/fakes/fake-authenticator';
import { createFakeBilling, type FakeBilling } from '@/dev/fakes/fake-billing';
import { createFakeCalendar, type FakeCalendar } from '@/dev/fakes/fake-calendar';
import { createFakeClipboard, type FakeClipboard } from '@/dev/fakes/fake-clipboard';
import type { FakeClock } from '@/dev/fakes/fake-clock';
import { createFakeContacts, type FakeContacts } from '@/dev/fakes/fake-contacts';
import { createFakeDeviceBackup, type FakeDeviceBackup } from '@/dev/fakes/fake-device-backup';
import { createFakeDisplay, type FakeDisplay } from '@/dev/fakes/fake-display';
import { createFakeDocuments, type FakeDocuments } from '@/dev/fakes/fake-documents';
import {
  createFakeExternalRequests,
  type FakeExternalRequests,
} from '@/dev/fakes/fake-external-requests';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import { createFakeImageAnalyzer, type FakeImageAnalyzer } from '@/dev/fakes/fake-image-analyzer';
import { createFakeLinkOpener, type FakeLinkOpener } from '@/dev/fakes/fake-link-opener';
import { createFakeLocation, type FakeLocation } from '@/dev/fakes/fake-location';
import { createFakeNetwork, type FakeNetwork } from '@/dev/fakes/fake-network';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/fake-notifier';
import { createFakePhotoLibrary, type FakePhotoLibrary } from '@/dev/fakes/fake-photo-library';
import {
  createFakeSettingsStorage,
  type FakeSettingsStorage,
} from '@/dev/fakes/fake-settings-storage';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from '@/dev/fakes/fake-speech-recognizer';
import {
  createFakeSpeechSynthesizer,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/fake-speech-synthesizer';
import { createFakeStoreReview, type FakeStoreReview } from '@/dev/fakes/fake-store-review';
import { createFakeTranslator, type FakeTranslator } from '@/dev/fakes/fake-translator';
import { createFakeSystem, type FakeSystem } from '@/dev/fakes/system/fake-system';
import { createWebCipher } from '@/dev/fakes/web-cipher';
import type { ExternalRequestSource } from '@/services/external-request';
import type { ImageAnalyzer } from '@/services/image-analyzer';

/** A fake's data properties are its whole state: assign them to set an outcome, read them to assert. */
export interface Fakes {
  appState: FakeAppState;
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  calendar: FakeCalendar;
  clipboard: FakeClipboard;
  clock: FakeClock;
  contacts: FakeContacts;
  createCipher: typeof createWebCipher;
  deviceBackup: FakeDeviceBackup | null;
  display: FakeDisplay;
  documents: FakeDocuments;
  externalRequests: FakeExternalRequests;
  externalRequestSources: ExternalRequestSource[];
  fileStore: FakeFileStore;
  imageAnalyzer: FakeImageAnalyzer;
  linkOpener: FakeLinkOpener;
  location: FakeLocation;
  network: FakeNetwork;
  notifier: FakeNotifier;
  photoLibrary: FakePhotoLibrary;
  settingsStorage: FakeSettingsStorage;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  storeReview: FakeStoreReview;
  system: FakeSystem;
  translator: FakeTranslator;
}

/** Creates the services that tests and the browser share. The parameters differ between the two. */
export function createFakes(
  clock: FakeClock,
  fileStore: FakeFileStore,
  imageAnalyzer: ImageAnalyzer,
): Fakes {
  const externalRequests = createFakeExternalRequests();
  return {
    appState: createFakeAppState(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    clipboard: createFakeClipboard(),
    clock,
    contacts: createFakeContacts(),
    createCipher: createWebCipher,
    deviceBackup: createFakeDeviceBackup(),
    display: createFakeDisplay(),
    documents: createFakeDocuments(fileStore),
    externalRequests,
    externalRequestSources: [externalRequests.addRequestListener],
    fileStore,
    imageAnalyzer: createFakeImageAnalyzer(imageAnalyzer),
    linkOpener: createFakeLinkOpener(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(clock),
    photoLibrary: createFakePhotoLibrary(clock, fileStore),
    settingsStorage: createFakeSettingsStorage(),
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    storeReview: createFakeStoreReview(),
    system: createFakeSystem(fileStore),
    translator: createFakeTranslator(),
  };
}
