import type { Coordinates } from '@/domain/leaf-fields';

/** `background` includes `foreground`. */
export type LocationPermission = 'undetermined' | 'denied' | 'foreground' | 'background';

export interface Geofence extends Coordinates {
  leafId: string;
  radiusMeters: number;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(level: 'foreground' | 'background'): Promise<LocationPermission>;
  /** Returns null without permission or a timely fix. Never prompts. */
  getPosition(): Promise<Coordinates | null>;
  /** Replaces the monitored set. An empty array stops monitoring. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
