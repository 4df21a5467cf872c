import type { ScreenshotSource } from '@/domain/screenshot';

/** A request from outside the app: a link, a notification tap, a shortcut or shared images. */
export type ExternalRequest =
  { type: 'link'; url: string } | { type: 'images'; sources: ScreenshotSource[] };

/**
 * Reports each request once, including the one that launched the app. Returns a function that
 * removes the listener.
 */
export type ExternalRequestSource = (listener: (request: ExternalRequest) => void) => () => void;
