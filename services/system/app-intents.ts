import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  setEntityCatalogAsync,
  type AppIntentInvocation,
} from 'expo-app-intents';

import { formatShortcutLink } from '@/domain/app-link';
import type { ExternalRequest, ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';
import { createQueuedRequestSource } from '@/services/system/queued-request-source';
import type { SystemSearch } from '@/services/system/system-services';

/** The names and parameters are those that the Swift files in app-intents/ dispatch. */
function convertInvocation({ name, params }: AppIntentInvocation): ExternalRequest | null {
  switch (name) {
    case 'importLatestScreenshot':
      return { type: 'link', url: formatShortcutLink({ target: 'import' }) };
    case 'importImage':
      return {
        type: 'images',
        sources: [{ uri: String(params.uri), assetId: null, capturedAt: null }],
        isFromShortcut: true,
      };
    case 'openLeaf':
      return {
        type: 'link',
        url: formatShortcutLink({ target: 'leaf', leafId: String(params.leafId) }),
      };
    default:
      return null;
  }
}

async function takeRequests(): Promise<ExternalRequest[]> {
  const invocations = await getPendingInvocationsAsync();
  await Promise.all(invocations.map(({ id }) => removePendingInvocationAsync(id)));
  return invocations.flatMap((invocation) => convertInvocation(invocation) ?? []);
}

export function createAppIntentSource(logger: Logger): ExternalRequestSource {
  return createQueuedRequestSource(logger, {
    takeRequests,
    addChangeListener: addAppIntentListener,
  });
}

export function createSpotlightSearch(): SystemSearch {
  return { setEntries: (entries) => setEntityCatalogAsync('leaf', entries) };
}
