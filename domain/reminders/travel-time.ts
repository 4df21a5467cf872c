import { getDistance } from 'geolib';

import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { MINUTE_MS } from '@/domain/time/duration';

const DEFAULT_TRAVEL_MINUTES = 30;
const LEAVE_MARGIN_MINUTES = 10;

// Uncalibrated values for a city.
const ROUTE_TO_STRAIGHT_LINE_RATIO = 1.3;
const WALKING_METERS_PER_MINUTE = 4800 / 60;
const TRANSIT_METERS_PER_MINUTE = 20_000 / 60;
const TRANSIT_WAIT_MINUTES = 10;
/** A position further from the venue than this is unlikely to be where the journey starts. */
const MAX_DISTANCE_METERS = 50_000;

/** Returns the shorter of the walking and transit times. */
function estimateTravelMinutes(origin: Coordinates, destination: Coordinates): number | null {
  const distanceMeters = getDistance(origin, destination);
  if (distanceMeters > MAX_DISTANCE_METERS) return null;
  const routeMeters = distanceMeters * ROUTE_TO_STRAIGHT_LINE_RATIO;
  const walkingMinutes = routeMeters / WALKING_METERS_PER_MINUTE;
  const transitMinutes = routeMeters / TRANSIT_METERS_PER_MINUTE + TRANSIT_WAIT_MINUTES;
  return Math.ceil(Math.min(walkingMinutes, transitMinutes));
}

export function getTravelMinutes(leaf: LeafSummary, position: Coordinates | null): number {
  const { details, travelMinutes } = leaf;
  const coordinates = details?.kind === 'event' ? details.fields.coordinates : null;
  const estimatedMinutes = position && coordinates && estimateTravelMinutes(position, coordinates);
  return estimatedMinutes ?? travelMinutes ?? DEFAULT_TRAVEL_MINUTES;
}

/** Returns the estimated departure time, or null unless `leaf` is a timed event in person. */
export function getLeaveAt(leaf: LeafSummary, position: Coordinates | null): number | null {
  if (leaf.kind !== 'event' || leaf.dueAt === null || !leaf.period?.start.time) return null;
  if (leaf.isOnline) return null;
  return leaf.dueAt - (getTravelMinutes(leaf, position) + LEAVE_MARGIN_MINUTES) * MINUTE_MS;
}
