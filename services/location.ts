import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';

import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { GEOFENCE_TASK_NAME } from '@/services/background-tasks';
import type { Logger } from '@/services/logger';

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

const POSITION_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const REQUIRED_ACCURACY_METERS = 100;

async function getPermission(): Promise<LocationPermission> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return status;
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
}

async function requestPermission(level: 'foreground' | 'background'): Promise<LocationPermission> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && level === 'background') await Location.requestBackgroundPermissionsAsync();
  return getPermission();
}

async function readPosition(): Promise<Coordinates> {
  const recentPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_POSITION_AGE_MS,
    requiredAccuracy: REQUIRED_ACCURACY_METERS,
  });
  const { coords } =
    recentPosition ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

async function getPosition(logger: Logger): Promise<Coordinates | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  // `readPosition` rejects when location services are switched off.
  return logger.logRejection(
    'readPosition',
    pTimeout(readPosition(), { milliseconds: POSITION_TIMEOUT_MS }),
  );
}

async function setGeofences(geofences: Geofence[]): Promise<void> {
  const regions = geofences.map(({ leafId, latitude, longitude, radiusMeters }) => ({
    identifier: leafId,
    latitude,
    longitude,
    radius: radiusMeters,
  }));
  if (regions.length > 0) {
    await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
  } else if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    // `stopGeofencingAsync` rejects on Android once the background permission is revoked.
    await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}

export function createDeviceLocation(logger: Logger): LocationProvider {
  return { getPermission, requestPermission, getPosition: () => getPosition(logger), setGeofences };
}
