import { findLastTrip } from '@/database/trip-group-repository';
import { listNeighboringScreenshots } from '@/database/update-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import { memoizeFunction } from '@/domain/memoize-function';
import { flagTripTimeZone, getZoneSearchInterval } from '@/domain/trips/trip-time-zone';
import {
  concatenateScreenshots,
  hasIdentityConflict,
  isContinuation,
} from '@/domain/updates/continuation';
import type { SqlConnection } from '@/services/sql-connection';

/** Returns the stored screenshots that continue `screenshot` on one side, nearest first. */
async function listAdjoiningParts(
  listNeighbors: (part: Screenshot) => Promise<Screenshot[]>,
  screenshot: Screenshot,
  isAdjoining: (part: Screenshot, neighbor: Screenshot) => boolean,
): Promise<Screenshot[]> {
  const parts = [screenshot];
  // The loop also visits the parts that it appends.
  for (const part of parts) {
    const neighbors = await listNeighbors(part);
    const next = neighbors.find(
      (neighbor) => parts.every(({ id }) => id !== neighbor.id) && isAdjoining(part, neighbor),
    );
    if (next !== undefined) parts.push(next);
  }
  return parts.slice(1);
}

async function readContinuedDrafts(
  connection: SqlConnection,
  screenshot: Screenshot,
  readDrafts: (screenshot: Screenshot) => Draft[],
): Promise<Draft[]> {
  const listNeighbors = memoizeFunction((part: Screenshot) =>
    listNeighboringScreenshots(connection, part.capturedAt),
  );
  const partsAbove = await listAdjoiningParts(listNeighbors, screenshot, (part, neighbor) =>
    isContinuation(neighbor, part),
  );
  const partsBelow = await listAdjoiningParts(listNeighbors, screenshot, isContinuation);
  const parts = [...partsAbove.reverse(), screenshot, ...partsBelow];
  if (parts.length === 1 || hasIdentityConflict(parts.map(readDrafts)))
    return readDrafts(screenshot);
  const continuedImagePaths = [...partsAbove, ...partsBelow].map(({ imagePath }) => imagePath);
  return readDrafts(concatenateScreenshots(parts)).map((draft) => ({
    ...draft,
    continuedImagePaths,
  }));
}

/** Reads `screenshot` with the stored ones that it continues, and checks its zone against saved trips. */
export async function readWithSavedLeaves(
  connection: SqlConnection,
  screenshot: Screenshot,
  readDrafts: (screenshot: Screenshot) => Draft[],
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const draft of await readContinuedDrafts(connection, screenshot, readDrafts)) {
    const interval = getZoneSearchInterval(draft, screenshot.timeZone);
    drafts.push(
      interval ? flagTripTimeZone(draft, await findLastTrip(connection, interval)) : draft,
    );
  }
  return drafts;
}
