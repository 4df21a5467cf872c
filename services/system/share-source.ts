import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';

import { DAY_MS } from '@/domain/time/duration';
import type { ExternalRequest, ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';
import { createQueuedRequestSource } from '@/services/system/queued-request-source';

/** ImportImageIntent.swift also writes here. A file's name starts with its arrival timestamp. */
const INBOX_DIRECTORY_NAME = 'incoming-images';

function deleteExpiredImages(inbox: Directory): void {
  for (const file of inbox.list()) {
    if (Date.now() - Number.parseInt(file.name, 10) > DAY_MS) file.delete();
  }
}

/** Returns `uri` itself when the copy fails, so that the import reports the error to the user. */
async function copyImage(logger: Logger, uri: string, inbox: Directory): Promise<string> {
  const copy = new File(inbox, `${Date.now()}-${randomUUID()}`);
  try {
    await new File(uri).copy(copy);
    return copy.uri;
  } catch (error) {
    logger.logError('copySharedImage', error);
    return uri;
  }
}

async function takeRequests(logger: Logger): Promise<ExternalRequest[]> {
  const inbox = new Directory(Paths.cache, INBOX_DIRECTORY_NAME);
  inbox.create({ idempotent: true });
  deleteExpiredImages(inbox);

  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const images = payloads.filter(({ shareType }) => shareType === 'image');
  const uris = await Promise.all(images.map(({ value }) => copyImage(logger, value, inbox)));
  // This also deletes the shared files, so they are copied first.
  clearSharedPayloads();
  const sources = uris.map((uri, index) => {
    const fileName = Paths.basename(images[index].value);
    return { uri, assetId: null, capturedAt: null, fileName };
  });
  return sources.length > 0 ? [{ type: 'images', sources }] : [];
}

/** expo-sharing stores the payloads and then opens a link to the app, which iOS may refuse. */
function addChangeListener(listener: () => void): { remove(): void } {
  const subscriptions = [
    addEventListener('url', listener),
    AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    }),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

export function createShareSource(logger: Logger): ExternalRequestSource {
  return createQueuedRequestSource(logger, {
    takeRequests: () => takeRequests(logger),
    addChangeListener,
  });
}
