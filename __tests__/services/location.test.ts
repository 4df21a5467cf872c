import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

import { createDeviceLocation } from '@/services/location';
import { createTestLogger, takeLoggedErrors } from '@/test/test-logger';

jest.mock('expo-location', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('@/services/background-tasks', () => ({ GEOFENCE_TASK_NAME: 'geofence' }));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const POSITION = { latitude: 51.5, longitude: -0.1 };
const library = jest.requireMock<Record<string, jest.Mock>>('expo-location');
const location = createDeviceLocation(createTestLogger());

beforeEach(() => {
  jest.resetAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
});

describe('permission', () => {
  it.each([
    ['denied', DENIED, DENIED],
    ['foreground', GRANTED, DENIED],
    ['background', GRANTED, GRANTED],
  ])('combines both permissions into "%s"', async (expected, foreground, background) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    library.getBackgroundPermissionsAsync.mockResolvedValue(background);
    expect(await location.getPermission()).toBe(expected);
  });

  it('does not ask for the background after a refusal', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
    library.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    await location.requestPermission('background');
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('getPosition', () => {
  it('returns null without permission', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    expect(await location.getPosition()).toBeNull();
  });

  it('returns only the coordinates of a recent position', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue({ coords: { ...POSITION, speed: 3 } });
    expect(await location.getPosition()).toEqual(POSITION);
  });

  it('returns null when a fix takes 5 seconds', async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const [position] = await Promise.all([
      location.getPosition(),
      jest.advanceTimersByTimeAsync(5000),
    ]);
    expect(position).toBeNull();
    expect(takeLoggedErrors()).toHaveLength(1);
  });
});

describe('setGeofences', () => {
  it('identifies each region by its leaf', async () => {
    await location.setGeofences([{ ...POSITION, leafId: 'leaf-1', radiusMeters: 200 }]);
    expect(library.startGeofencingAsync).toHaveBeenCalledWith('geofence', [
      { ...POSITION, identifier: 'leaf-1', radius: 200 },
    ]);
  });

  it('unregisters the task for an empty set', async () => {
    jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);
    await location.setGeofences([]);
    expect(unregisterTaskAsync).toHaveBeenCalledWith('geofence');
  });

  it('does not unregister a task that is not registered', async () => {
    jest.mocked(isTaskRegisteredAsync).mockResolvedValue(false);
    await location.setGeofences([]);
    expect(unregisterTaskAsync).not.toHaveBeenCalled();
  });
});
