import type { Coordinates } from '@/domain/leaf-fields';

export interface MapsTarget {
  /** An address or a name, as plain text. */
  query: string;
  coordinates: Coordinates | null;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openMaps(target: MapsTarget): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Opens the store's subscription management page. */
  openSubscriptionSettings(): Promise<void>;
}
