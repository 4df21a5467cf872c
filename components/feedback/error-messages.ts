import type { AppErrorCode } from '@/domain/app-error';

export interface ErrorMessage {
  title: string;
  message: string;
}

export const ERROR_MESSAGES: Record<AppErrorCode, ErrorMessage> = {
  photoAccessDenied: {
    title: 'Nableaf can’t see your screenshots',
    message: 'Allow access to photos in Settings. They are read on this device and never uploaded.',
  },
  photoAccessLimited: {
    title: 'Nableaf sees only some photos',
    message: 'New screenshots are hidden from it. Allow full access in Settings, or choose one.',
  },
  noScreenshots: {
    title: 'No screenshots yet',
    message: 'Take a screenshot of a plan, a ticket or a note, then tap Catch.',
  },
  assetInCloud: {
    title: 'That screenshot is in the cloud',
    message: 'Go online so that your device can download it, then try again.',
  },
  fileTooLarge: {
    title: 'That file is too big',
    message: 'Nableaf reads images up to 50 MB. Crop it or take a screenshot of it.',
  },
  imageTooLarge: {
    title: 'That image is too big',
    message: 'Nableaf reads images up to 100 megapixels. Crop it or take a screenshot of it.',
  },
  unsupportedFile: {
    title: 'That isn’t an image Nableaf can read',
    message: 'Choose a PNG, JPEG, HEIC or WebP image.',
  },
  corruptImage: {
    title: 'That image is damaged',
    message: 'It can’t be opened. Take the screenshot again, or choose another.',
  },
  fileNotFound: {
    title: 'That image has gone',
    message: 'It may have been moved or deleted. Choose it again.',
  },
  storageFull: {
    title: 'Your device is full',
    message: 'Free up some space and try again. Your photos and leaves are untouched.',
  },
  leafNotFound: { title: 'This leaf is gone', message: 'It has been deleted.' },
  upgradeRequired: { title: 'That needs Pro', message: 'Get Nableaf Pro in Settings.' },
  authenticationRequired: { title: 'This leaf is private', message: 'Unlock it to carry on.' },
  authenticationUnavailable: {
    title: 'Set a passcode first',
    message: 'Private leaves open with your device’s passcode, face or fingerprint.',
  },
  offline: { title: 'You’re offline', message: 'Connect to the internet and try again.' },
  storeUnavailable: { title: 'Store unavailable', message: 'Check your connection and try again.' },
  storeTimeout: {
    title: 'The store hasn’t answered yet',
    message: 'If it confirms a purchase later, Pro unlocks by itself.',
  },
  backupCorrupt: {
    title: 'That backup can’t be read',
    message: 'The file is damaged or isn’t a Nableaf backup. Nothing was changed.',
  },
  backupVersionUnsupported: {
    title: 'That backup is from a newer Nableaf',
    message: 'Update the app, then restore it again. Nothing was changed.',
  },
  databaseVersionUnsupported: {
    title: 'Your leaves need a newer Nableaf',
    message: 'Update the app to open them. They have not been changed.',
  },
  databaseUnreadable: {
    title: 'Your leaves didn’t open',
    message: 'They are still on this device and have not been changed. Try again, or restart it.',
  },
  unexpected: { title: 'That didn’t work', message: 'Nothing was lost. Please try again.' },
};
