import { z } from 'zod';

import { expandOccurrences, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { sortByUrgency } from '@/domain/leaves/urgency';
import { truncateText } from '@/domain/presentation/text-format';
import { findFirstMatches } from '@/domain/sorted-array';
import { formatTicketSummary } from '@/domain/system/ticket-content';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { getTicketReplacedAt } from '@/domain/trips/ticket-window';

const MAX_UPCOMING_COUNT = 20;
/** Of each weekly event, so that the watch stays right while the phone app is closed. */
const MAX_OCCURRENCE_COUNT = 8;
const MAX_DETAIL_LENGTH = 80;
/** In characters of JSON. WatchConnectivity rejects a large application context. */
const MAX_RECIPES_LENGTH = 40_000;

interface WatchLeaf {
  id: string;
  title: string;
  date: string;
  detail: string | null;
  /** The watch hides the row from this timestamp, without waiting for a new snapshot. */
  archiveAt: number | null;
}

interface WatchRecipe {
  id: string;
  title: string;
  steps: string[];
}

/** Decoded by targets/watch/Snapshot.swift. Raise `version` in both on an incompatible change. */
export interface WatchSnapshot {
  version: 1;
  emptyMessage: string;
  upcomingLeaves: WatchLeaf[];
  recipes: WatchRecipe[];
}

/** Sent when the user taps "Made it". `reportId` identifies the cooking session. */
export const recipeReportSchema = z.object({ reportId: z.string(), leafId: z.string() });
export type RecipeReport = z.infer<typeof recipeReportSchema>;

export const FREE_TIER_SNAPSHOT: WatchSnapshot = {
  version: 1,
  emptyMessage: 'The watch app is part of Nableaf Pro.',
  upcomingLeaves: [],
  recipes: [],
};

function getDetail({ details }: LeafSummary): string | null {
  if (details?.kind === 'trip') return formatTicketSummary(details.fields);
  if (details?.kind === 'event') return details.fields.venue;
  return details?.kind === 'parcel' ? details.fields.carrier : null;
}

function createWatchLeaf(leaf: LeafSummary, time: TimeContext): WatchLeaf | null {
  const { id, title, period, dueAt, archiveAt } = leaf;
  if (period === null || dueAt === null) return null;
  const detail = getDetail(leaf);
  return {
    id,
    title,
    date: formatAbsoluteDate(period.start, time),
    detail: detail ? truncateText(detail, MAX_DETAIL_LENGTH) : null,
    archiveAt,
  };
}

/** A weekly event has a row for each occurrence. The watch shows the first remaining row of an id. */
function listWatchLeaves(leaves: readonly LeafSummary[], time: TimeContext): WatchLeaf[] {
  const readableLeaves = findFirstMatches(
    leaves,
    MAX_UPCOMING_COUNT,
    (leaf) => leaf.details !== null,
  );
  const occurrences = readableLeaves.flatMap((leaf) =>
    expandOccurrences(leaf, time.now, MAX_OCCURRENCE_COUNT),
  );
  return sortByUrgency(occurrences, time.now)
    .map((leaf) => ({
      ...leaf,
      archiveAt: getTicketReplacedAt(leaf, occurrences) ?? leaf.archiveAt,
    }))
    .flatMap((leaf) => createWatchLeaf(leaf, time) ?? []);
}

/** A recipe that does not fit is omitted, because one with missing steps cannot be cooked. */
function selectRecipes(leaves: readonly LeafSummary[]): WatchRecipe[] {
  const recipes: WatchRecipe[] = [];
  let remainingLength = MAX_RECIPES_LENGTH;
  for (const { id, title, details } of leaves.filter(({ kind }) => kind === 'recipe')) {
    if (details?.kind !== 'recipe' || details.fields.steps.length === 0) continue;
    const recipe = { id, title, steps: details.fields.steps };
    const { length } = JSON.stringify(recipe);
    if (length > remainingLength) continue;
    recipes.push(recipe);
    remainingLength -= length;
  }
  return recipes;
}

/** `leaves` is in order of urgency. */
export function createWatchSnapshot(
  leaves: readonly LeafSummary[],
  time: TimeContext,
): WatchSnapshot {
  return {
    version: 1,
    emptyMessage: 'Nothing coming up.',
    upcomingLeaves: listWatchLeaves(leaves, time),
    recipes: selectRecipes(leaves),
  };
}
