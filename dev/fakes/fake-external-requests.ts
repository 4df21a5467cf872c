import { createEmitter } from '@/dev/fakes/emitter';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { NotificationAction } from '@/domain/reminders/reminder';
import type { ExternalRequest, ExternalRequestSource } from '@/services/external-request';

export interface FakeExternalRequests {
  addRequestListener: ExternalRequestSource;
  /** A link, a shortcut or a notification tap. */
  openLink(url: string, notificationAction?: NotificationAction): void;
  shareImages(sources: ScreenshotSource[]): void;
}

/** Queues requests until a listener exists, as the system does for a launch request. */
export function createFakeExternalRequests(): FakeExternalRequests {
  const requests = createEmitter<ExternalRequest>();
  const queuedRequests: ExternalRequest[] = [];

  function sendRequest(request: ExternalRequest): void {
    if (requests.hasListeners()) requests.emitEvent(request);
    else queuedRequests.push(request);
  }

  return {
    addRequestListener(listener) {
      const removeListener = requests.addListener(listener);
      queuedRequests.splice(0).forEach(sendRequest);
      return removeListener;
    },
    openLink: (url, notificationAction) => sendRequest({ type: 'link', url, notificationAction }),
    shareImages: (sources) => sendRequest({ type: 'images', sources }),
  };
}
