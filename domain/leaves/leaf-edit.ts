import {
  editedContentSchema,
  leafContentSchema,
  type EditedContent,
  type LeafContent,
  type UncertainField,
} from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { markLeafOpened } from '@/domain/leaves/lifecycle';
import { refreshVisibleLabel } from '@/domain/secrets/leaf-privacy';
import { hasExposedSecret, hasNewSecret } from '@/domain/secrets/leaf-secrets';
import { createNotice } from '@/domain/updates/notice';
import { createRevision, type Revision } from '@/domain/updates/revision';

export interface LeafEdit {
  /** The content when the form opened. */
  original: LeafContent;
  edited: LeafContent;
  /** What the user entered. It is read only when the kind changes. */
  kindChange?: Pick<Leaf, 'editedFields' | 'otherKindContents'>;
}

/** Compares values whose keys are in schema order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function flattenContent(content: LeafContent): Record<string, unknown> {
  const { kind, title, fields } = leafContentSchema.parse(content);
  return { kind, title, ...fields };
}

/** Returns the names of the fields that differ, plus "kind" and "title" when they do. */
export function listChangedFields({ original, edited }: LeafEdit): string[] {
  const originalValues = flattenContent(original);
  return Object.entries(flattenContent(edited))
    .filter(([name, value]) => !isSameValue(value, originalValues[name] ?? null))
    .map(([name]) => name);
}

/** By field name, the fields that its value was derived from. */
const SOURCE_FIELDS = { coordinates: ['venue', 'address'], lastPrice: ['price', 'storeUrl'] };

/** Clears each unchanged value whose source changed, such as the map pin of a replaced venue. */
export function clearDerivedFields(edit: LeafEdit): LeafContent {
  const { original, edited } = edit;
  if (original.kind !== edited.kind) return edited;
  const changedFields = listChangedFields(edit);
  const isChanged = (name: string): boolean => changedFields.includes(name);
  const clearedEntries = Object.entries(SOURCE_FIELDS)
    .filter(([name, sourceNames]) => !isChanged(name) && sourceNames.some(isChanged))
    .map(([name]) => [name, null]);
  const fields = { ...edited.fields, ...Object.fromEntries(clearedEntries) };
  return leafContentSchema.parse({ ...edited, fields });
}

/** Returns the most recent content of each kind except the new one. */
function listOtherKindContents(leaf: Leaf, { edited, kindChange }: LeafEdit): EditedContent[] {
  const contents = [
    ...leaf.otherKindContents,
    editedContentSchema.parse(leaf),
    ...(kindChange?.otherKindContents ?? []),
  ];
  const kinds = [...contents, edited].map(({ kind }) => kind);
  return contents.filter(({ kind }, index) => kinds.lastIndexOf(kind) === index);
}

/** Keeps only a cancellation, which the next update would otherwise revoke. */
function resetRevisions(leaf: Leaf, content: LeafContent): Revision[] {
  const { imagePath, capturedAt, cancelledAt } = leaf;
  if (cancelledAt === null) return [];
  const notice = createNotice({ changes: [{ type: 'cancellation' }] });
  return [createRevision({ imagePath, statedAt: capturedAt, content, notice })];
}

function replaceKind(leaf: Leaf, edit: LeafEdit): Leaf {
  return {
    ...leaf,
    ...leafContentSchema.parse(edit.edited),
    // Only a trip has a group of its own, which it rejoins when it becomes a trip again.
    tripGroupId: leaf.tripGroupId === leaf.id ? null : leaf.tripGroupId,
    editedFields: edit.kindChange?.editedFields ?? [],
    otherKindContents: listOtherKindContents(leaf, edit),
    revisions: resetRevisions(leaf, edit.edited),
  };
}

function listUnconfirmedFields(leaf: Leaf, { original, edited }: LeafEdit): UncertainField[] {
  const isUncertain = ({ uncertainFields }: LeafContent, name: string): boolean =>
    uncertainFields.some(({ fieldName }) => fieldName === name);
  return leaf.uncertainFields.filter(
    ({ fieldName }) => isUncertain(edited, fieldName) || !isUncertain(original, fieldName),
  );
}

// Only changed values are written, so an update that arrived while the form was open survives.
function applyChangedFields(leaf: Leaf, edit: LeafEdit, changedFields: string[]): Leaf {
  const { edited } = edit;
  const changes = Object.entries(edited.fields).filter(([name]) => changedFields.includes(name));
  return {
    ...leaf,
    title: changedFields.includes('title') ? edited.title : leaf.title,
    fields: { ...leaf.fields, ...Object.fromEntries(changes) },
    uncertainFields: listUnconfirmedFields(leaf, edit).filter(
      ({ fieldName }) => !changedFields.includes(fieldName),
    ),
    editedFields: [...new Set([...leaf.editedFields, ...changedFields])],
  } as Leaf;
}

/** Returns `leaf` itself when the form is unchanged. */
export function applyEdit(leaf: Leaf, formEdit: LeafEdit, now: number): Leaf {
  const edit = { ...formEdit, edited: clearDerivedFields(formEdit) };
  const { original, edited } = edit;
  const changedFields = listChangedFields(edit);
  if (changedFields.length === 0) {
    const isUnchanged = isSameValue(original.uncertainFields, edited.uncertainFields);
    return isUnchanged ? leaf : { ...leaf, uncertainFields: listUnconfirmedFields(leaf, edit) };
  }
  const editedLeaf =
    edited.kind === leaf.kind
      ? applyChangedFields(leaf, edit, changedFields)
      : replaceKind(leaf, edit);
  const contents = [editedLeaf, ...(edit.kindChange?.otherKindContents ?? [])];
  const isSensitive =
    leaf.isSensitive ||
    hasExposedSecret(editedLeaf, leaf) ||
    contents.some((content) => hasNewSecret(content, leaf, leaf.rawText));
  return refreshVisibleLabel({ ...markLeafOpened(editedLeaf, now), isSensitive }, leaf);
}
