import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { Geofence, LocationPermission, LocationProvider } from '@/services/location';

/** The lower of the two platforms' limits: iOS monitors 20 regions, and Android 100. */
const MAX_GEOFENCE_COUNT = 20;

export interface FakeLocation extends LocationProvider {
  permission: LocationPermission;
  /** The highest level that the user allows when prompted. */
  promptResult: Exclude<LocationPermission, 'undetermined'>;
  /** Null when the device has no fix. */
  position: Coordinates | null;
  geofences: Geofence[];
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    promptResult: 'background',
    // Union Square, New York.
    position: { latitude: 40.7359, longitude: -73.9906 },
    geofences: [],
    getPermission: async () => location.permission,
    async requestPermission(level) {
      if (location.permission === 'undetermined') {
        location.permission = location.promptResult === 'denied' ? 'denied' : 'foreground';
      }
      const isUpgradeAllowed = level === 'background' && location.promptResult === 'background';
      if (location.permission === 'foreground' && isUpgradeAllowed) location.permission = level;
      return location.permission;
    },
    getPosition: async () =>
      ['foreground', 'background'].includes(location.permission) ? location.position : null,
    async setGeofences(geofences) {
      if (geofences.length > 0 && location.permission !== 'background') {
        throw new Error(`Geofences need background permission, not ${location.permission}`);
      }
      if (geofences.length > MAX_GEOFENCE_COUNT) {
        throw new RangeError(`geofences.length ${geofences.length} exceeds ${MAX_GEOFENCE_COUNT}`);
      }
      location.geofences = geofences;
    },
  };
  return location;
}
