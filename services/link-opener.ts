import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { MapsTarget } from '@/domain/leaves/maps-target';
import { SECOND_MS } from '@/domain/time/duration';

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openMaps(target: MapsTarget): Promise<void>;
  /** Opens the calendar app on the day of `timestamp`. */
  openCalendar(timestamp: number): Promise<void>;
  /** Opens the results for `query`, which is plain text, in the browser. */
  openWebSearch(query: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Opens the store's subscription management page. */
  openSubscriptionSettings(): Promise<void>;
  /** Opens the store's standard terms, which govern a purchase. */
  openTermsOfUse(): Promise<void>;
}

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const APP_STORE_TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const PLAY_STORE_TERMS_URL = 'https://play.google.com/about/play-terms/';
const WEB_SEARCH_URL = 'https://duckduckgo.com/';
/** The epoch of `NSDate`. */
const APPLE_REFERENCE_TIMESTAMP = Date.UTC(2001, 0, 1);
// Half of a truncated emoji, on which `encodeURIComponent` throws.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Also encodes parentheses, which delimit the label in a geo URI. */
function encodeQuery(query: string): string {
  return encodeURIComponent(query.replace(LONE_SURROGATE, ''))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

function formatMapsUrl({ query, coordinates }: MapsTarget): string {
  const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  const encodedQuery = encodeQuery(query);
  if (coordinates === null) return `${baseUrl}?q=${encodedQuery}`;
  const position = `${coordinates.latitude.toFixed(6)},${coordinates.longitude.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `${baseUrl}?q=${encodedQuery}&ll=${position}`
    : `${baseUrl}?q=${position}(${encodedQuery})`;
}

function formatCalendarUrl(timestamp: number): string {
  return Platform.OS === 'ios'
    ? `calshow:${Math.floor((timestamp - APPLE_REFERENCE_TIMESTAMP) / SECOND_MS)}`
    : `content://com.android.calendar/time/${timestamp}`;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createDeviceLinkOpener(): LinkOpener {
  return {
    openUrl,
    openMaps: (target) => openUrl(formatMapsUrl(target)),
    openCalendar: (timestamp) => openUrl(formatCalendarUrl(timestamp)),
    openWebSearch: (query) => openUrl(`${WEB_SEARCH_URL}?q=${encodeQuery(query)}`),
    openSystemSettings: Linking.openSettings,
    openSubscriptionSettings: () =>
      openUrl(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL),
    openTermsOfUse: () =>
      openUrl(Platform.OS === 'ios' ? APP_STORE_TERMS_URL : PLAY_STORE_TERMS_URL),
  };
}
