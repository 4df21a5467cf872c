import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createDeviceAppState } from '@/services/app-state';
import { createDeviceAuthenticator } from '@/services/authenticator';
import { createDeviceBilling } from '@/services/billing';
import { createDeviceCalendar } from '@/services/calendar';
import { createDeviceCipher } from '@/services/cipher';
import { createDeviceClipboard } from '@/services/clipboard';
import { createDeviceClock } from '@/services/clock';
import { createDeviceContacts } from '@/services/contacts';
import { createDeviceBackup } from '@/services/device-backup';
import { createDeviceDisplay } from '@/services/display';
import { createDeviceDocuments } from '@/services/documents';
import { createLinkSource } from '@/services/external-request';
import { createDeviceFileStore } from '@/services/file-store';
import { createDeviceImageAnalyzer } from '@/services/image-analyzer';
import { createDeviceImageProcessor } from '@/services/image-processor';
import { createDeviceLinkOpener } from '@/services/link-opener';
import { createDeviceLocation } from '@/services/location';
import { createLogger, type LoggedErrorListener } from '@/services/logger';
import { createDeviceMapView } from '@/services/map-view';
import { createDeviceNetwork } from '@/services/network';
import { createNotificationTapSource } from '@/services/notification-tap-source';
import { createDeviceNotifier } from '@/services/notifier';
import { createDevicePhotoLibrary } from '@/services/photo-library';
import type { Services } from '@/services/services';
import { createDeviceSpeechRecognizer } from '@/services/speech-recognizer';
import { createDeviceSpeechSynthesizer } from '@/services/speech-synthesizer';
import { createDeviceSqlConnection } from '@/services/sql-connection';
import { createDeviceStoreReview } from '@/services/store-review';
import { createDeviceSystem, createSystemRequestSources } from '@/services/system/device-system';
import { createDeviceTranslator } from '@/services/translator';

export function createDeviceServices(onErrorLogged?: LoggedErrorListener): Services {
  const clock = createDeviceClock();
  const logger = createLogger(AsyncStorage, clock, onErrorLogged);
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  return {
    appState: createDeviceAppState(),
    authenticator: createDeviceAuthenticator(),
    billing: createDeviceBilling(logger),
    calendar: createDeviceCalendar(),
    clipboard: createDeviceClipboard(),
    clock,
    contacts: createDeviceContacts(),
    deviceBackup: createDeviceBackup(logger),
    display: createDeviceDisplay(logger),
    documents: createDeviceDocuments(),
    externalRequestSources: [
      createLinkSource(),
      createNotificationTapSource(logger),
      ...createSystemRequestSources(logger),
    ],
    fileStore: createDeviceFileStore(),
    imageAnalyzer: createDeviceImageAnalyzer(),
    imageProcessor: createDeviceImageProcessor(),
    linkOpener: createDeviceLinkOpener(),
    location: createDeviceLocation(logger),
    logger,
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(logger),
    photoLibrary: createDevicePhotoLibrary(logger),
    settingsStorage: AsyncStorage,
    speechRecognizer: createDeviceSpeechRecognizer(logger),
    speechSynthesizer: createDeviceSpeechSynthesizer(logger),
    sqlConnection: createDeviceSqlConnection(),
    storeReview: createDeviceStoreReview(),
    system: createDeviceSystem(logger),
    translator: createDeviceTranslator(),
    MapView: mapboxToken ? createDeviceMapView(mapboxToken) : null,
    createCipher: createDeviceCipher,
    createUuid: randomUUID,
  };
}
