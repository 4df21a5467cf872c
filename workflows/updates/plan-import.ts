import { findLeaf, listLeavesById } from '@/database/leaf-repository';
import { listContinuedLeaves, listUpdateCandidates } from '@/database/update-repository';
import type { Draft } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { applyUpdate } from '@/domain/updates/apply-update';
import {
  findUpdateTarget,
  listUpdateMatches,
  type UpdateMatch,
} from '@/domain/updates/find-update-target';
import { compareIdentifiers } from '@/domain/updates/matching/match';
import { cancelIfReplaced, planUpdate, type UpdatePlan } from '@/domain/updates/plan-update';
import type { SqlConnection } from '@/services/sql-connection';

export type ReviewedDraft = Draft & {
  /** What the user changed in the import sheet. */
  editedFields?: string[];
  /** The leaf that the user chose to update, or null for "Keep both". Undefined takes the best match. */
  targetLeafId?: string | null;
  /** `UpdatePreview.candidateIds` for this draft. Without it, saving searches for candidates. */
  candidateIds?: string[];
};

/** A draft, and the leaf that it would be on its own. */
export interface IncomingLeaf {
  draft: ReviewedDraft;
  leaf: Leaf;
}

interface ImportPlan extends UpdatePlan {
  /** The leaf that is updated, as it was. */
  target: Leaf | null;
  /** Every leaf that the user can choose to update, the best first. */
  matches: Leaf[];
  /** The likely match that an import without review stores in `similarLeafIds`. */
  similarLeaf: Leaf | null;
  /** The leaves that the draft was compared with. Empty when none of them affects the plan. */
  candidateIds: string[];
}

interface PlanOptions {
  /** False for automatic and bulk import, which update a leaf only by an identifier. */
  isReviewed: boolean;
  /** The leaves that already hold this screenshot. */
  excludedIds: ReadonlySet<string>;
  isLastDraft: boolean;
}

function chooseTarget(
  matches: UpdateMatch[],
  { targetLeafId }: ReviewedDraft,
  isReviewed: boolean,
): Leaf | null {
  if (targetLeafId === null) return null;
  const confidence = matches.at(0)?.confidence;
  return confidence === 'certain' || (isReviewed && confidence === 'likely')
    ? matches[0].leaf
    : null;
}

function isPartOf(fragment: Leaf, leaf: Leaf): boolean {
  const hasSameStart = fragment.dueAt !== null && fragment.dueAt === leaf.dueAt;
  return (
    hasSameStart ||
    compareIdentifiers(fragment, leaf) > 0 ||
    findUpdateTarget([fragment], leaf, 'likely') !== null
  );
}

/** Returns the leaves that the earlier parts of a continued screenshot made of this plan. */
async function listFragments(
  connection: SqlConnection,
  { draft, leaf }: IncomingLeaf,
  { excludedIds, isLastDraft }: PlanOptions,
): Promise<Leaf[]> {
  if (draft.continuedImagePaths === undefined) return [];
  const leaves = await listContinuedLeaves(connection, draft.continuedImagePaths, leaf.capturedAt);
  // The last draft takes the fragments that were too incomplete to match any.
  return leaves.filter(
    (fragment) => !excludedIds.has(fragment.id) && (isLastDraft || isPartOf(fragment, leaf)),
  );
}

/** Returns what saving one draft changes. It writes nothing. */
export async function planImport(
  connection: SqlConnection,
  incoming: IncomingLeaf,
  options: PlanOptions,
): Promise<ImportPlan> {
  const { draft, leaf } = incoming;
  const now = leaf.importedAt;
  const [fragment, ...absorbedLeaves] = await listFragments(connection, incoming, options);
  if (fragment !== undefined) {
    const plan = { matches: [fragment], similarLeaf: null, affectedLeaves: [], candidateIds: [] };
    if (draft.targetLeafId === null) return { ...plan, target: null, leaf, absorbedLeaves: [] };
    const joinedLeaf = [...absorbedLeaves, leaf].reduce(
      (target, source) => applyUpdate(target, source, now),
      fragment,
    );
    return { ...plan, target: fragment, leaf: joinedLeaf, absorbedLeaves };
  }

  const storedLeaves =
    draft.candidateIds === undefined
      ? await listUpdateCandidates(connection, leaf)
      : await listLeavesById(connection, draft.candidateIds);
  const candidates = storedLeaves.filter(({ id }) => !options.excludedIds.has(id));
  const matches = listUpdateMatches(candidates, leaf);
  const target = draft.targetLeafId
    ? await findLeaf(connection, draft.targetLeafId)
    : chooseTarget(matches, draft, options.isReviewed);
  const isUnconfirmedMatch =
    target === null && draft.targetLeafId === undefined && matches.at(0)?.confidence === 'likely';
  const plan = planUpdate(candidates, leaf, target, now, matches);
  // The rebooking or cancellation of a leg can be imported before the leg.
  const plannedLeaf = storedLeaves.reduce(
    (result, other) => cancelIfReplaced(result, other, now),
    plan.leaf,
  );
  const isIndependent = plannedLeaf === leaf && matches.length + plan.affectedLeaves.length === 0;
  return {
    ...plan,
    leaf: plannedLeaf,
    candidateIds: isIndependent ? [] : storedLeaves.map(({ id }) => id),
    target,
    matches: matches.map((match) => match.leaf),
    similarLeaf: isUnconfirmedMatch ? matches[0].leaf : null,
  };
}
