import { useState } from 'react';

import { useLeafEditor, type LeafEditor } from '@/components/editor/use-leaf-editor';
import { useUnsavedChangesGuard } from '@/components/editor/use-unsaved-changes-guard';
import { useAction } from '@/components/feedback/use-action';
import { useContentProtection } from '@/components/leaf-detail/use-content-protection';
import { findSourceDraft, removePastEvents } from '@/domain/editing/draft-list';
import { collectSuggestions } from '@/domain/editing/suggestions';
import type { Screenshot } from '@/domain/images/screenshot';
import {
  editedContentSchema,
  leafContentSchema,
  type Draft,
  type EditedContent,
  type LeafContent,
} from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { getDraftContent } from '@/domain/leaves/leaf-creation';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { hasNewSecret } from '@/domain/secrets/leaf-secrets';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import {
  getEditedContent,
  listEditedContents,
  type EditorDraft,
} from '@/workflows/editing/editor-entry';
import { readDrafts } from '@/workflows/import/read-drafts';
import { editLeaf } from '@/workflows/leaves/leaf-commands';

export interface EditSession {
  editor: LeafEditor;
  /** The leaf's content with the form applied. Null until `loadLeaf` is called. */
  content: LeafContent | null;
  isSaving: boolean;
  /** Only the first call has an effect, so input survives a relock. */
  loadLeaf(leaf: Leaf, screenshots: Screenshot[]): void;
  selectKind(kind: LeafKind, screenshot: Screenshot): void;
  saveEdit(): void;
}

/** Edits a stored leaf, and asks before the screen closes with unsaved changes. */
export function useEditSession(leafId: string): EditSession {
  const { clock } = useServices();
  const editor = useLeafEditor();
  const extractDrafts = useWorkflow(readDrafts);
  const submitEdit = useWorkflow(editLeaf);
  const [original, setOriginal] = useState<LeafContent | null>(null);
  const edited = getEditedContent(editor.selectedEntry);
  const hasChanges = original !== null && (editor.hasChanges || edited.kind !== original.kind);
  const leaveAfterSave = useUnsavedChangesGuard(hasChanges);
  // The leaf's gate protects a leaf that is already sensitive. This protects a secret being typed.
  useContentProtection(hasNewSecret(edited, editor.selectedEntry.original, ''));

  const [saveEdit, isSaving] = useAction(async () => {
    if (hasChanges) {
      if (!(await editor.validateForm())) return;
      const otherKindContents = listEditedContents(editor.otherKindEntries);
      const kindChange = { editedFields: edited.editedFields, otherKindContents };
      await submitEdit(leafId, {
        original,
        edited,
        ...(edited.kind !== original.kind && { kindChange }),
      });
    }
    leaveAfterSave();
  });

  function createDraft(content: EditedContent, screenshots: Screenshot[]): EditorDraft {
    const sourceDrafts = screenshots.map((screenshot) => {
      const drafts = extractDrafts(screenshot, content.kind);
      return findSourceDraft(content, drafts) ?? drafts[0];
    });
    const suggestions = collectSuggestions(content, sourceDrafts);
    return {
      ...editedContentSchema.parse(content),
      isSensitive: false,
      isTicket: false,
      suggestions,
    };
  }

  function loadLeaf(leaf: Leaf, screenshots: Screenshot[]): void {
    if (original !== null) return;
    setOriginal(leafContentSchema.parse(leaf));
    editor.loadDrafts(
      [createDraft(leaf, screenshots)],
      leaf.otherKindContents.map((content) => createDraft(content, screenshots)),
    );
  }

  function selectKind(kind: LeafKind, screenshot: Screenshot): void {
    editor.selectKind(kind, (): Draft[] => {
      const [draft] = removePastEvents(extractDrafts(screenshot, kind), clock.getTime());
      return [{ ...draft, ...getDraftContent(draft, screenshot.imagePath) }];
    });
  }

  return { editor, content: original && edited, isSaving, loadLeaf, selectKind, saveEdit };
}
