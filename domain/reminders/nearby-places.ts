import { getDistance } from 'geolib';

import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

/** iOS monitors at most 20 regions. */
const MAX_PLACE_COUNT = 20;

type PlaceLocation = Coordinates & { leafId: string };

/** Returns the nearest places that have coordinates, or the first ones when `position` is null. */
export function findNearestPlaces(
  leaves: readonly LeafSummary[],
  position: Coordinates | null,
): PlaceLocation[] {
  return leaves
    .filter(({ kind }) => kind === 'place')
    .flatMap(({ id, details }) =>
      details?.kind === 'place' && details.fields.coordinates !== null
        ? { leafId: id, ...details.fields.coordinates }
        : [],
    )
    .map((place) => ({ place, distanceMeters: position ? getDistance(position, place) : 0 }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_PLACE_COUNT)
    .map(({ place }) => place);
}
