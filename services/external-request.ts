import * as Linking from 'expo-linking';

import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { NotificationAction } from '@/domain/reminders/reminder';

/** A request from outside the app: a link, a notification tap, a shortcut or shared images. */
export type ExternalRequest =
  | {
      type: 'link';
      url: string;
      /** The pressed button. It is not part of `url`, which any app or web page can open. */
      notificationAction?: NotificationAction;
    }
  | {
      type: 'images';
      sources: ScreenshotSource[];
      /** Shortcuts require Pro. The share sheet does not. */
      isFromShortcut?: boolean;
    };

/**
 * Reports each request once, including the one that launched the app. Returns a function that
 * removes the listener.
 */
export type ExternalRequestSource = (listener: (request: ExternalRequest) => void) => () => void;

export function createLinkSource(): ExternalRequestSource {
  return (listener) => {
    function reportLink(url: string): void {
      // The native module keeps the latest link, which the next subscription would report again.
      Linking.clearInitialURL();
      listener({ type: 'link', url });
    }
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) reportLink(launchUrl);
    return () => subscription.remove();
  };
}
