import { IS_ACTIVE_SQL, selectLeaves } from '@/database/leaf-repository';
import type { AssetOptions, AssetSource } from '@/dev/fakes/fake-photo-library';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { compareByUrgency } from '@/domain/leaves/urgency';
import type { TestContext } from '@/test/create-test-context';

export const EVENT_LINES = ['Dinner at Lupa on Friday at 8pm'];

/** The first date is before the test time. */
export const EVENT_LIST_LINES = [
  'Upcoming events',
  'Sat 6 March, 3pm: Quiz night',
  'Sat 13 March, 3pm: Spring concert',
  'Sat 20 March, 11am: Book fair',
  'Tue 30 March, 6pm: Parents evening',
];

export const ITINERARY_LINES = [
  'Booking reference K7Q2ZD',
  'Flight BA 178',
  'Friday 12 March 2027',
  'Depart New York (JFK) 21:30',
  'Arrive London (LHR) 09:35',
  'Flight BA 632',
  'Saturday 13 March 2027',
  'Depart London (LHR) 12:15',
  'Arrive Athens (ATH) 18:00',
];

export const GATE_CHANGE_LINES = ['Gate change', 'Flight BA 178 now departs from gate B31'];

/** Returns the active leaves, most urgent first. */
export async function listStoredLeaves({ database, services }: TestContext): Promise<Leaf[]> {
  const now = services.clock.getTime();
  const getKey = (leaf: Leaf) => ({ ...leaf, period: getLeafPeriod(leaf) });
  const leaves = await selectLeaves(database, `WHERE ${IS_ACTIVE_SQL}`, [now]);
  return leaves.sort((first, second) => compareByUrgency(getKey(first), getKey(second), now));
}

export function addNonImageAsset({ services }: TestContext, options?: AssetOptions): AssetSource {
  return services.photoLibrary.addAsset(new Uint8Array(64).fill(65), options);
}
