import type { Leaf } from '@/domain/leaves/leaf';
import { isSameValue, listChangedFields } from '@/domain/leaves/leaf-edit';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { mergePrivacy } from '@/domain/secrets/leaf-privacy';
import { keepTicketWindowOpen } from '@/domain/trips/ticket-window';
import { createNotice, type Notice } from '@/domain/updates/notice';
import { resolveRevisions } from '@/domain/updates/resolve-revisions';
import { createRevision, type Revision } from '@/domain/updates/revision';

/** A leaf stores no revisions while it is only what its one screenshot said. */
export function listRevisions(leaf: Leaf): Revision[] {
  if (leaf.revisions.length > 0) return leaf.revisions;
  const { kind, title, fields, uncertainFields, imagePath, capturedAt } = leaf;
  const content = { kind, title, fields, uncertainFields } as Revision['content'];
  const defaults = {
    isEdit: false,
    sentAt: null,
    fieldNames: null,
    notice: null,
    continuedImagePaths: [],
  };
  return [{ imagePath, statedAt: capturedAt, content, ...defaults }];
}

/** Returns `leaf` with the content, cancellation and schedule that `revisions` give. */
export function setRevisions(leaf: Leaf, revisions: Revision[], now: number): Leaf {
  const { content, isCancelled } = resolveRevisions(revisions);
  const revisedLeaf = { ...leaf, ...content, revisions, cancelledAt: null };
  // A plan that was archived before its cancellation was imported keeps its `archiveAt`.
  const archiveAt = Math.min(now, computeLeafSchedule(revisedLeaf).archiveAt ?? now);
  const result = {
    ...revisedLeaf,
    cancelledAt: isCancelled ? (leaf.cancelledAt ?? archiveAt) : null,
  };
  return keepTicketWindowOpen({ ...result, ...computeLeafSchedule(result) }, leaf, now);
}

export function addRevisions(leaf: Leaf, revisions: readonly Revision[], now: number): Leaf {
  return setRevisions(leaf, [...listRevisions(leaf), ...revisions], now);
}

/** Merges `source`, a leaf of another screenshot of the same plan, into `target`. */
export function applyUpdate(target: Leaf, source: Leaf, now: number): Leaf {
  const mergedLeaf = {
    ...target,
    ...mergePrivacy(target, source),
    rawText: `${target.rawText}\n\n${source.rawText}`,
    editedFields: [...new Set([...target.editedFields, ...source.editedFields])],
    lastImportedAt: Math.max(target.lastImportedAt, source.lastImportedAt),
    lastOpenedAt: Math.max(target.lastOpenedAt, source.lastOpenedAt),
  };
  return addRevisions(mergedLeaf, listRevisions(source), now);
}

/**
 * Records the user's change from `previous` to `edited` as a revision, so that it overrides older
 * captures, but not newer ones. A change that set the revisions itself is left as it is.
 */
export function recordEdit(previous: Leaf, edited: Leaf, now: number, notice?: Notice): Leaf {
  if (edited.revisions !== previous.revisions) return edited;
  const fieldNames = listChangedFields({ original: previous, edited });
  if (!isSameValue(previous.uncertainFields, edited.uncertainFields))
    fieldNames.push('uncertainFields');
  const isRestored = previous.cancelledAt !== null && edited.cancelledAt === null;
  if (fieldNames.length === 0 && !isRestored) return edited;

  const revision = createRevision({
    isEdit: true,
    imagePath: previous.imagePath,
    statedAt: now,
    content: edited,
    fieldNames,
    notice: isRestored ? createNotice({ changes: [{ type: 'reinstatement' }] }) : notice,
  });
  const isOverwritten = (earlier: Revision): boolean =>
    earlier.isEdit &&
    earlier.notice?.isDelay === revision.notice?.isDelay &&
    (earlier.fieldNames ?? []).every((name) => fieldNames.includes(name));
  const revisions = [
    ...listRevisions(previous).filter((earlier) => !isOverwritten(earlier)),
    revision,
  ];
  return keepTicketWindowOpen({ ...edited, revisions }, previous, now);
}

/** Returns the revision of the most recently imported screenshot after the leaf's first. */
export function findLastUpdate({ revisions, imagePath }: Leaf): Revision | null {
  const last = revisions.filter(({ isEdit }) => !isEdit).at(-1);
  return last === undefined || last.imagePath === imagePath ? null : last;
}

/** Returns `leaf` as it would be without the later screenshot at `imagePath`. */
export function revertUpdate(leaf: Leaf, imagePath: string, now: number): Leaf {
  const revisions = leaf.revisions.filter((revision) => revision.imagePath !== imagePath);
  return setRevisions(leaf, revisions, now);
}
