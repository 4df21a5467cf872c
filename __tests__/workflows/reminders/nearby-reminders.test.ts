import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { addLeaf } from '@/test/add-leaf';
import {
  createTestContext,
  PRO_SETTINGS,
  restartContext,
  type TestContext,
} from '@/test/create-test-context';
import { buildSummary } from '@/test/leaf-builders';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';
import { presentNearbyReminder, reconcileGeofences } from '@/workflows/reminders/nearby-reminders';

const coordinates = { latitude: 40, longitude: -74 };
const DISABLING_CHANGES: [string, () => unknown][] = [
  ['the type is disabled', () => context.updateSettings({ disabledReminderTypes: ['nearby'] })],
  ['Pro lapses', () => context.updateSettings({ isPro: false })],
  ['location is denied', () => (context.services.location.permission = 'denied')],
  ['location is foreground only', () => (context.services.location.permission = 'foreground')],
  ['notifications are denied', () => (context.services.notifier.permission = 'denied')],
];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, disabledReminderTypes: [] });
  context.services.location.permission = 'background';
});

describe('reconcileGeofences', () => {
  /** In a line northwards from `coordinates`. */
  function buildPlaces(placeCount: number) {
    return Array.from({ length: placeCount }, (_, index) =>
      buildSummary({
        kind: 'place',
        id: `place-${index}`,
        fields: { coordinates: { ...coordinates, latitude: coordinates.latitude + index / 100 } },
      }),
    );
  }

  test('registers a radius of 200 m around a place', async () => {
    await reconcileGeofences(context, buildPlaces(1));

    expect(context.services.location.geofences).toEqual([
      { leafId: 'place-0', ...coordinates, radiusMeters: 200 },
    ]);
  });

  test('registers the 20 places nearest to the last position', async () => {
    const places = buildPlaces(25);
    context.updateSettings({ lastPosition: { ...coordinates, latitude: 41 } });

    await reconcileGeofences(context, places);

    const leafIds = context.services.location.geofences.map(({ leafId }) => leafId);
    expect(new Set(leafIds)).toEqual(new Set(places.slice(5).map(({ id }) => id)));
  });

  test('skips events, sensitive places and places without coordinates', async () => {
    await reconcileGeofences(context, [
      buildSummary({ kind: 'event', fields: { coordinates } }),
      buildSummary({ kind: 'place', fields: { coordinates }, isSensitive: true }),
      buildSummary({ kind: 'place' }),
    ]);

    expect(context.services.location.geofences).toEqual([]);
  });

  test('does not register the same places again after a move', async () => {
    await reconcileGeofences(context, buildPlaces(3));
    const setGeofences = jest.spyOn(context.services.location, 'setGeofences');
    context.updateSettings({ lastPosition: { ...coordinates, latitude: 41 } });

    await reconcileGeofences(context, buildPlaces(3));

    expect(setGeofences).not.toHaveBeenCalled();
  });

  test.each(DISABLING_CHANGES)(
    'removes the geofences when %s',
    async (_description, applyChange) => {
      await reconcileGeofences(context, buildPlaces(1));
      applyChange();

      await reconcileGeofences(context, buildPlaces(1));

      expect(context.services.location.geofences).toEqual([]);
    },
  );
});

describe('presentNearbyReminder', () => {
  async function addPlace({ ageMs = HOUR_MS, isSensitive = false } = {}) {
    const leaf = await addLeaf(context, {
      kind: 'place',
      title: 'Lupa',
      fields: { coordinates },
      isSensitive,
    });
    context.services.clock.advanceTime(ageMs);
    return leaf.id;
  }

  function listDeliveredTitles() {
    return context.services.notifier.deliveredReminders.map(({ title }) => title);
  }

  test('presents one reminder for two simultaneous entries', async () => {
    const leafId = await addPlace();

    await Promise.all([
      presentNearbyReminder(context, leafId),
      presentNearbyReminder(context, leafId),
    ]);

    expect(listDeliveredTitles()).toEqual(['Lupa']);
  });

  test.each([
    ['presents nothing 1 ms before the cooldown ends', 7 * DAY_MS - 1, 1],
    ['presents again when the cooldown ends', 7 * DAY_MS, 2],
  ])('%s, across a restart', async (_description, elapsedMs, expectedCount) => {
    const leafId = await addPlace();
    await presentNearbyReminder(context, leafId);
    context.services.clock.advanceTime(elapsedMs);
    const restartedContext = await restartContext(context);

    await presentNearbyReminder(restartedContext, leafId);

    expect(listDeliveredTitles()).toHaveLength(expectedCount);
  });

  test('presents nothing for a place opened within the last hour', async () => {
    await presentNearbyReminder(context, await addPlace({ ageMs: HOUR_MS - 1 }));

    expect(listDeliveredTitles()).toEqual([]);
  });

  test('redacts a sensitive place', async () => {
    await presentNearbyReminder(context, await addPlace({ isSensitive: true }));

    expect(listDeliveredTitles()).toEqual(['Private leaf']);
  });

  test.each<[string, (leafId: string) => unknown]>([
    ...DISABLING_CHANGES,
    ['the place is archived', (leafId) => archiveLeaf(context, leafId)],
    ['the place is deleted', (leafId) => deleteLeaves(context, [leafId])],
  ])('presents nothing when %s', async (_description, applyChange) => {
    const leafId = await addPlace();
    await applyChange(leafId);

    await presentNearbyReminder(context, leafId);

    expect(listDeliveredTitles()).toEqual([]);
  });
});
