import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

import type { AppStateMonitor } from '@/services/app-state';
import type { Authenticator } from '@/services/authenticator';
import type { Billing } from '@/services/billing';
import type { Calendar } from '@/services/calendar';
import type { Cipher } from '@/services/cipher';
import type { Clipboard } from '@/services/clipboard';
import type { Clock } from '@/services/clock';
import type { Contacts } from '@/services/contacts';
import type { DeviceBackup } from '@/services/device-backup';
import type { Display } from '@/services/display';
import type { Documents } from '@/services/documents';
import type { ExternalRequestSource } from '@/services/external-request';
import type { FileStore } from '@/services/file-store';
import type { ImageAnalyzer } from '@/services/image-analyzer';
import type { ImageProcessor } from '@/services/image-processor';
import type { LinkOpener } from '@/services/link-opener';
import type { LocationProvider } from '@/services/location';
import type { Logger } from '@/services/logger';
import type { MapViewProps } from '@/services/map-view-props';
import type { Network } from '@/services/network';
import type { Notifier } from '@/services/notifier';
import type { PhotoLibrary } from '@/services/photo-library';
import type { SpeechRecognizer } from '@/services/speech-recognizer';
import type { SpeechSynthesizer } from '@/services/speech-synthesizer';
import type { SqlFileConnection } from '@/services/sql-connection';
import type { StoreReview } from '@/services/store-review';
import type { SystemServices } from '@/services/system/system-services';
import type { Translator } from '@/services/translator';

/** Every device capability. An entry point creates one of these and passes it to the app. */
export interface Services {
  appState: AppStateMonitor;
  authenticator: Authenticator;
  billing: Billing;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  contacts: Contacts;
  /** Null where the user has no choice to make. */
  deviceBackup: DeviceBackup | null;
  display: Display;
  documents: Documents;
  externalRequestSources: ExternalRequestSource[];
  fileStore: FileStore;
  imageAnalyzer: ImageAnalyzer;
  imageProcessor: ImageProcessor;
  linkOpener: LinkOpener;
  location: LocationProvider;
  logger: Logger;
  network: Network;
  notifier: Notifier;
  photoLibrary: PhotoLibrary;
  settingsStorage: Storage;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  sqlConnection: SqlFileConnection;
  storeReview: StoreReview;
  system: SystemServices;
  translator: Translator;
  /** Null when the build has no map token. */
  MapView: ComponentType<MapViewProps> | null;
  createCipher(keyBytes: Uint8Array): Promise<Cipher>;
  createUuid(): string;
}
