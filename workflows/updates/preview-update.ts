import { findLeaf } from '@/database/leaf-repository';
import { listLeavesByContentHash } from '@/database/screenshot-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import {
  createIncomingLeaves,
  describeSavedLeaf,
  type SavedLeaf,
} from '@/workflows/import/save-import';
import { summarizeLeaf, summarizeLeaves } from '@/workflows/leaves/leaf-queries';
import { planImport, type ReviewedDraft } from '@/workflows/updates/plan-import';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const MAX_MATCH_COUNT = 3;

export interface UpdateQuery {
  draft: ReviewedDraft;
  screenshot: Screenshot;
}

export interface UpdatePreview {
  /** What saving does to the chosen leaf, or null when it creates a leaf. */
  update: SavedLeaf | null;
  /** The leaves that the user can choose between, the best first. */
  matches: LeafSummary[];
  /** The other leaves that saving changes: fellow passengers and rebooked legs. */
  affectedLeaves: { leaf: LeafSummary; changeTexts: string[] }[];
  /** Passed on in the saved draft, these spare `saveImport` a second search. */
  candidateIds?: string[];
}

/** Returns what saving `draft` would do to the stored leaves. */
export async function previewUpdate(
  context: WorkflowContext,
  { draft, screenshot }: UpdateQuery,
): Promise<UpdatePreview> {
  const { database } = context;
  const time = getTimeContext(context);
  const [incoming] = createIncomingLeaves(context, screenshot, [draft]);
  const linkedLeaves = await listLeavesByContentHash(database, screenshot.contentHash);
  const excludedIds = new Set(linkedLeaves.map(({ id }) => id));
  const { leaf, target, matches, affectedLeaves, candidateIds } = await planImport(
    database,
    incoming,
    {
      isReviewed: true,
      excludedIds,
      isLastDraft: draft.kind !== 'trip',
    },
  );
  const choices = matches
    .filter(({ id }) => affectedLeaves.every((other) => other.id !== id))
    .slice(0, MAX_MATCH_COUNT);
  // An edit in the sheet can stop the chosen leaf from matching.
  if (target !== null && choices.every(({ id }) => id !== target.id)) choices.push(target);
  const changes = await Promise.all(
    affectedLeaves.map(async (other) => ({
      leaf: summarizeLeaf(context, other),
      changeTexts: describeSavedLeaf(other, await findLeaf(database, other.id), time).changeTexts,
    })),
  );
  return {
    update: target && describeSavedLeaf(leaf, target, time),
    matches: summarizeLeaves(context, choices),
    affectedLeaves: changes.filter(({ changeTexts }) => changeTexts.length > 0),
    candidateIds,
  };
}
